import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';

export function AdminButton({tribe}: {tribe: MyTribe}): ReactElement {
  const {t} = useTranslation('tribes');
  const navigation = useNavigation();

  return (
    <Button
      size="small"
      variant="outline"
      label={t('mine.admin')}
      aria-label={t('mine.adminOf', {name: tribe.name})}
      onPress={() => navigation.navigate('TribeAdmin', {tribeId: tribe.id})}
    />
  );
}
