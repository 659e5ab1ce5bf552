import {deviceZone, localDate} from '@group-fitness/domain/time';
import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ListScreen} from '../../../components/layout/ListScreen';
import {useNow} from '../../../hooks/useNow';
import {usePagedRead} from '../../../hooks/useRead';
import {markNoticesRead, noticesQuery} from '../../../services/notices.api';
import {itemsOf} from '../../../services/reads';
import {dayLabel} from '../../../utils/format';
import {useFrame} from '../../../widgets/frame/useFrame';
import {NoticeRow} from './NoticeRow';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation('inbox');
  const frame = useFrame(t('title'));

  const [zone] = useState(deviceZone);
  const today = localDate(useNow(), zone);
  const query = usePagedRead({...noticesQuery, gcTime: 0});
  const notices = itemsOf(query.data);

  // What was new stays marked for the visit.
  const [newIds, setNewIds] = useState<string[]>([]);
  const unread = (notices ?? []).filter(({read}) => !read).map(({id}) => id);
  if (unread.some(id => !newIds.includes(id)))
    setNewIds([...newIds, ...unread]);

  // A failure needs no toast: the next visit marks them.
  const {mutate: markRead} = useMutation({
    mutationFn: markNoticesRead,
  });
  const [newestUnread] = unread;
  const focused = useIsFocused();
  useEffect(() => {
    if (newestUnread && focused) markRead();
  }, [newestUnread, focused, markRead]);

  return (
    <ListScreen
      {...frame}
      query={query}
      items={notices}
      keyOf={notice => notice.id}
      sectionOf={({createdAt}) =>
        dayLabel(localDate(Date.parse(createdAt), zone), today)
      }
      renderItem={notice => (
        <NoticeRow notice={notice} isNew={newIds.includes(notice.id)} />
      )}
      empty={
        <EmptyState
          icon="bell-outline"
          title={t('empty')}
          message={t('emptyHint')}
        />
      }
    />
  );
}
