// Spread these into `Screen` or `ListScreen`.
import {useNavigation} from '@react-navigation/native';
import type {FrameProps} from '../../components/layout/ScreenFrame';
import {flushQueue} from '../../services/queue/queue';
import {rereadEverything} from '../../services/reread';
import {HomeSwitcher} from './HomeSwitcher';
import {InboxBell} from './InboxBell';
import {StatusBanners} from './StatusBanners';

const shared: FrameProps = {
  banner: <StatusBanners />,
  onRefresh() {
    void flushQueue();
    return rereadEverything();
  },
};

/** For the four Home tabs: the tribe switcher, the bell, banners and pull to refresh. */
export const homeFrame: FrameProps = {
  ...shared,
  headerRight: (
    <>
      <HomeSwitcher />
      <InboxBell />
    </>
  ),
};

/** For a screen that lies over Home: its title, Back, banners and pull to refresh. */
export function useFrame(title: string): FrameProps {
  const navigation = useNavigation();
  return {...shared, title, onBack: () => navigation.goBack()};
}
