import {planIncludes} from '@group-fitness/domain/plans';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {Tile} from '../../../components/layout/Tile';
import {TileGrid} from '../../../components/layout/TileGrid';
import {useMe} from '../../../hooks/useMe';
import {openPrivacyPage} from '../../../widgets/account/openPrivacyPage';
import {useDownload} from '../../../widgets/leaving/useDownload';

export function SettingsCard(): ReactElement {
  const {t} = useTranslation([
    'accounts',
    'plans',
    'fees',
    'calendar',
    'leaving',
  ]);
  const navigation = useNavigation();
  const {hasPassword, plan, tribes} = useMe();
  const download = useDownload();
  const mayHaveFees = tribes.some(
    ({role, highestPlan}) =>
      role !== 'owner' && planIncludes(highestPlan, 'fees'),
  );

  return (
    <Card title={t('settings')}>
      <TileGrid>
        <Tile
          icon="crown-outline"
          label={t('plans:title')}
          caption={t(`plans:names.${plan}`)}
          onPress={() => navigation.navigate('Plan')}
        />
        {mayHaveFees && (
          <Tile
            icon="receipt-text-outline"
            label={t('fees:mine')}
            onPress={() => navigation.navigate('MyFees')}
          />
        )}
        <Tile
          icon="calendar-sync"
          label={t('calendar:title')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
        <Tile
          icon="lock-outline"
          label={t(hasPassword ? 'password.change' : 'password.set')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Tile
          icon="email-edit-outline"
          label={t('changeEmail.title')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <Tile
          icon="download"
          label={t(
            download.busy ? 'leaving:download.busy' : 'leaving:download.action',
          )}
          busy={download.busy}
          onPress={download.start}
        />
        <Tile
          icon="shield-account-outline"
          label={t('privacy')}
          onPress={openPrivacyPage}
        />
      </TileGrid>
    </Card>
  );
}
