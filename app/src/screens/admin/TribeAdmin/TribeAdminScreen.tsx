import {hasAuthority} from '@group-fitness/domain/permissions';
import {
  useFocusEffect,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/controls/IconButton';
import {PillTabs} from '../../../components/controls/PillTabs';
import {TribeSwitcher} from '../../../components/overlays/TribeSwitcher';
import {takeWholeWidth} from '../../../device/wholeWidth';
import {useMe, useTribe} from '../../../hooks/useMe';
import {
  adminTabsOf,
  type AdminTab,
  type AdminTabProps,
} from '../../../widgets/admin/adminTabs';
import {LockedScreen} from '../../../widgets/admin/LockedScreen';
import {useFrame} from '../../../widgets/frame/useFrame';
import {AttendanceTab} from './attendance/AttendanceTab';
import {CommunityTab} from './community/CommunityTab';
import {FeesTab} from './fees/FeesTab';
import {MembersTab} from './members/MembersTab';
import {MixesTab} from './mixes/MixesTab';
import {PlanBanner} from './PlanBanner';
import {ScheduleTab} from './schedule/ScheduleTab';
import {StaffTab} from './staff/StaffTab';

const CONTENTS: Record<AdminTab, ComponentType<AdminTabProps>> = {
  schedule: ScheduleTab,
  members: MembersTab,
  attendance: AttendanceTab,
  fees: FeesTab,
  mixes: MixesTab,
  community: CommunityTab,
  staff: StaffTab,
};

type Props = StaticScreenProps<{
  tribeId: string;
  tab?: AdminTab;
  filter?: AdminTabProps['filter'];
}>;

export function TribeAdminScreen({route: {params}}: Props): ReactElement {
  const {t} = useTranslation('tribes');
  const navigation = useNavigation();
  const frame = useFrame(t('admin.title'));
  const managed = useMe().tribes.filter(tribe => hasAuthority(tribe, 'staff'));
  useFocusEffect(takeWholeWidth);
  const tribe = useTribe(params.tribeId);
  const tabs = tribe ? adminTabsOf(tribe) : [];
  const tab = tabs.find(({key}) => key === params.tab) ?? tabs[0];
  // Navigating to the screen that is showing only changes its params.
  const show = (change: Partial<typeof params>): void =>
    navigation.navigate('TribeAdmin', {
      tribeId: params.tribeId,
      tab: params.tab,
      ...change,
    });

  if (!tribe || !tab) {
    return (
      <LockedScreen
        frame={frame}
        title={t('admin.noAccess')}
        message={t('admin.noAccessHint')}
      />
    );
  }

  const Content = CONTENTS[tab.key];
  return (
    <Content
      key={tribe.id}
      tribe={tribe}
      readOnly={tab.readOnly}
      filter={params.filter}
      frame={{
        ...frame,
        headerRight: (
          <>
            <TribeSwitcher
              tribes={managed}
              selectedId={tribe.id}
              onSelect={tribeId => show({tribeId})}
            />
            {tribe.role === 'owner' && (
              <IconButton
                icon="cog-outline"
                color="inverse"
                label={t('settings.title')}
                onPress={() =>
                  navigation.navigate('TribeSettings', {tribeId: tribe.id})
                }
              />
            )}
          </>
        ),
        subHeader: (
          <PillTabs
            tabs={tabs.map(({key}) => ({key, label: t(`admin.tabs.${key}`)}))}
            active={tab.key}
            onSelect={key => show({tab: key})}
          />
        ),
        banner: (
          <>
            {frame.banner}
            <PlanBanner tribe={tribe} readOnly={tab.readOnly} />
          </>
        ),
      }}
    />
  );
}
