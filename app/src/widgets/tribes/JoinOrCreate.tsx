import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {useMe} from '../../hooks/useMe';

export function JoinOrCreate(): ReactElement {
  const {t} = useTranslation('tribes');
  const navigation = useNavigation();
  const {tribes, applications} = useMe();
  const isFirst = tribes.length + applications.length === 0;

  return (
    <ButtonRow>
      <Button
        variant={isFirst ? 'primary' : 'outline'}
        label={t('joinWithCode')}
        onPress={() => navigation.navigate('JoinTribe')}
      />
      <Button
        variant="outline"
        label={t('createATribe')}
        onPress={() => navigation.navigate('CreateTribe')}
      />
    </ButtonRow>
  );
}
