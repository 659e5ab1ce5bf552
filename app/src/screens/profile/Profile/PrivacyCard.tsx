import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {useMe} from '../../../hooks/useMe';
import {changeMe} from '../../../services/accounts.api';
import {SavedSwitch} from '../../../widgets/frame/SavedSwitch';

function Preference({
  name,
}: {
  name: 'celebrated' | 'prefersNoPhotos';
}): ReactElement {
  const {t} = useTranslation('moderation');
  return (
    <SavedSwitch
      label={t(`${name}.label`)}
      hint={t(`${name}.hint`)}
      value={useMe()[name]}
      save={on => changeMe({[name]: on})}
    />
  );
}

export function PrivacyCard(): ReactElement {
  const {t} = useTranslation('moderation');
  const navigation = useNavigation();

  return (
    <Card title={t('title')}>
      <Rows>
        <Preference name="celebrated" />
        <Preference name="prefersNoPhotos" />
        <ListRow
          title={t('blockedPeople')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </Rows>
    </Card>
  );
}
