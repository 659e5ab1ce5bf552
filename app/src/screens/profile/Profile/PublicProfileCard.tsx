import type {MyPublicProfile} from '@group-fitness/domain/api/publicProfile';
import {
  PROFILE_PARTS,
  type ProfileSwitches,
} from '@group-fitness/domain/publicProfile';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {Loaded} from '../../../components/layout/Loaded';
import {Rows} from '../../../components/layout/Rows';
import {useRead} from '../../../hooks/useRead';
import {useWrite} from '../../../hooks/useWrite';
import {
  publicProfileQuery,
  saveSwitches,
} from '../../../services/publicProfile.api';
import {takingTurns} from '../../../utils/turns';
import {ShareLinkButton} from '../../../widgets/publicProfile/ShareLinkButton';

// The last flip must be the one that stands.
const inTurn = takingTurns();

function Switches({profile}: {profile: MyPublicProfile}): ReactElement {
  const {t} = useTranslation('publicProfile');
  const navigation = useNavigation();
  const {available, url} = profile;
  const save = useWrite((switches: ProfileSwitches) =>
    inTurn(() => saveSwitches(switches)),
  );
  const shown = save.isPending ? save.variables : profile;
  const row = (name: keyof ProfileSwitches, hint?: string): ReactElement => (
    <SwitchRow
      key={name}
      label={t(`switches.${name}`)}
      hint={hint}
      value={shown[name]}
      disabled={!available && !shown[name]}
      onChange={value => save.mutate({...shown, [name]: value})}
    />
  );

  return (
    <>
      {!shown.enabled && <Text color="muted">{t('promise')}</Text>}
      {!available && (
        <Banner
          icon="lock-outline"
          message={t(shown.enabled ? 'lapsed' : 'locked')}
          action={{
            label: t('seePlans'),
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      )}
      {(available || shown.enabled) && (
        <Rows>
          {row('enabled', available ? t('enabledHint') : undefined)}
          {shown.enabled && PROFILE_PARTS.map(part => row(part))}
        </Rows>
      )}
      {shown.enabled && url !== null && (
        <ButtonRow>
          <Button
            variant="outline"
            label={t('preview')}
            onPress={() => navigation.navigate('PublicProfile')}
          />
          <ShareLinkButton url={url} />
        </ButtonRow>
      )}
    </>
  );
}

export function PublicProfileCard(): ReactElement {
  const {t} = useTranslation('publicProfile');
  const query = useRead(publicProfileQuery);

  return (
    <Card title={t('title')}>
      <Loaded query={query} rows={2}>
        {profile => <Switches profile={profile} />}
      </Loaded>
    </Card>
  );
}
