import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/basics/IconDisc';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {useRead} from '../../../hooks/useRead';
import {overviewQuery} from '../../../services/tribes.api';
import type {AdminTab, AdminTabProps} from '../../../widgets/admin/adminTabs';

/** What waits for staff of one tribe, each row one tap from its fix, and the way into Tribe admin. */
export function NeedsYou({
  tribe,
  named,
}: {
  tribe: MyTribe;
  named: boolean;
}): ReactElement {
  const {t} = useTranslation(['today', 'tribes']);
  const navigation = useNavigation();
  const {id: tribeId} = tribe;
  const overview = useRead(overviewQuery(tribeId)).data;
  const [photoId = ''] = overview?.reportedPhotoIds ?? [];
  const admin =
    (tab?: AdminTab, filter?: AdminTabProps['filter']) => (): void =>
      navigation.navigate('TribeAdmin', {tribeId, tab, filter});
  const needs = (
    [
      [
        'applicants',
        'account-clock-outline',
        tribe.pendingCount,
        admin('members'),
      ],
      [
        'requests',
        'message-text-outline',
        overview?.openRequests,
        () => navigation.navigate('Requests', {tribeId}),
      ],
      [
        'photos',
        'flag-outline',
        overview?.reportedPhotoIds?.length,
        () => navigation.navigate('ReportedPhoto', {tribeId, photoId}),
      ],
      [
        'fees',
        'receipt-text-outline',
        overview?.overdueFees,
        admin('fees', 'overdue'),
      ],
      [
        'atRisk',
        'account-heart-outline',
        overview?.atRisk,
        admin('members', 'atRisk'),
      ],
    ] as const
  ).filter(([, , count]) => count);

  return (
    <Card
      title={needs.length > 0 ? t('staff.needsYou') : undefined}
      subtitle={named ? tribe.name : undefined}>
      <Rows>
        {needs.map(([key, icon, count, onPress]) => (
          <ListRow
            key={key}
            leading={<IconDisc icon={icon} tint="warning" />}
            title={t(`staff.needs.${key}`, {count: count ?? 0})}
            onPress={onPress}
          />
        ))}
        <ListRow
          leading={<IconDisc icon="clipboard-account-outline" />}
          title={t('tribes:admin.title')}
          subtitle={tribe.name}
          onPress={admin()}
        />
      </Rows>
    </Card>
  );
}
