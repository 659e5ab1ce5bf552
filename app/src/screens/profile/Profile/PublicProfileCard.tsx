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
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {Loaded} from '../../../components/layout/Loaded';
import {Rows} from '../../../components/layout/Rows';
import {useRead} from '../../../hooks/useRead';
import {
  changeSwitches,
  publicProfileQuery,
} from '../../../services/publicProfile.api';
import {SavedSwitch} from '../../../widgets/frame/SavedSwitch';
import {ShareLinkButton} from '../../../widgets/publicProfile/ShareLinkButton';

function Switches({profile}: {profile: MyPublicProfile}): ReactElement {
  const {t} = useTranslation('publicProfile');
  const navigation = useNavigation();
  const {available, enabled, url} = profile;
  const row = (name: keyof ProfileSwitches, hint?: string): ReactElement => (
    <SavedSwitch
      key={name}
      label={t(`switches.${name}`)}
      hint={hint}
      value={profile[name]}
      disabled={!available && !profile[name]}
      save={value => changeSwitches({[name]: value})}
    />
  );

  return (
    <>
      {!enabled && <Text color="muted">{t('promise')}</Text>}
      {!available && (
        <Banner
          icon="lock-outline"
          message={t(enabled ? 'lapsed' : 'locked')}
          action={{
            label: t('seePlans'),
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      )}
      {(available || enabled) && (
        <Rows>
          {row('enabled', available ? t('enabledHint') : undefined)}
          {enabled && PROFILE_PARTS.map(part => row(part))}
        </Rows>
      )}
      {enabled && url !== null && (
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
