import type {Notice} from '@group-fitness/domain/api/notices';
import {NOTICES} from '@group-fitness/domain/messages/all';
import type {NoticeSpec} from '@group-fitness/domain/messages/message';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useOpenTab} from '../../hooks/useOpenTab';
import {bringTribeIntoView} from '../JoinTribe/bringTribeIntoView';

const SPECS: Record<Notice['kind'], NoticeSpec> = NOTICES;
const TABS = {
  today: 'Today',
  progress: 'Progress',
  tribe: 'Tribe',
  profile: 'Profile',
  admin: 'Profile',
} as const;

/** Goes to the screen that a notice is about. */
export function useOpenNotice(): (notice: Notice) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return useCallback(
    ({kind, tribeId, subject}) => {
      const {opens} = SPECS[kind];
      if (tribeId) bringTribeIntoView(tribeId);
      if (kind === 'message_received') navigation.navigate('Messages');
      else if (kind === 'request_received' && tribeId)
        navigation.navigate('Requests', {tribeId});
      else if (kind === 'monthly_summary' && subject)
        navigation.navigate('Month', {month: subject});
      else if (opens === 'admin' && tribeId)
        navigation.navigate('TribeAdmin', {tribeId, tab: 'community'});
      else openTab(TABS[opens]);
    },
    [navigation, openTab],
  );
}
