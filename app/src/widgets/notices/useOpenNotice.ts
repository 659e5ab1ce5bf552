import type {Notice} from '@group-fitness/domain/api/notices';
import {NOTICES} from '@group-fitness/domain/messages/all';
import type {NoticeSpec} from '@group-fitness/domain/messages/message';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useOpenTab, type HomeTab} from '../../hooks/useOpenTab';
import {bringTribeIntoView} from '../tribes/bringTribeIntoView';

const SPECS: Record<Notice['kind'], NoticeSpec> = NOTICES;
/** Where a notice leads that has no subject. */
const TABS: Partial<Record<NoticeSpec['opens'], HomeTab>> = {
  today: 'Today',
  class: 'Today',
  profile: 'Profile',
};

/** Opens the very thing that a notice is about. */
export function useOpenNotice(): (notice: Notice) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return useCallback(
    ({kind, tribeId, subject}) => {
      const {opens} = SPECS[kind];
      if (tribeId) bringTribeIntoView(tribeId);
      if (opens === 'message') return navigation.navigate('Messages');
      if (opens === 'request' && tribeId)
        return navigation.navigate('Requests', {tribeId});
      if (subject && tribeId)
        switch (opens) {
          case 'class':
            return navigation.navigate('Class', {classId: subject});
          case 'poll':
            return navigation.navigate('Poll', {tribeId, pollId: subject});
          case 'album':
            return navigation.navigate('Album', {classId: subject});
          case 'reportedPhoto':
            return navigation.navigate('ReportedPhoto', {
              tribeId,
              photoId: subject,
            });
          case 'offer':
            return navigation.navigate('Offer', {tribeId});
          case 'month':
            return navigation.navigate('Month', {month: subject});
        }
      openTab(TABS[opens] ?? 'Tribe');
    },
    [navigation, openTab],
  );
}
