import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {useMe} from '../../../hooks/useMe';
import {useWrite} from '../../../hooks/useWrite';
import {changeMe} from '../../../services/accounts.api';

function Preference({
  name,
}: {
  name: 'celebrated' | 'prefersNoPhotos';
}): ReactElement {
  const {t} = useTranslation('moderation');
  const saved = useMe()[name];
  const change = useWrite((on: boolean) => changeMe({[name]: on}));

  return (
    <SwitchRow
      label={t(`${name}.label`)}
      hint={t(`${name}.hint`)}
      value={change.isPending ? change.variables : saved}
      onChange={change.mutate}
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
