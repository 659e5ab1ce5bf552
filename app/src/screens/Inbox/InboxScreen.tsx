import {deviceZone, localDate} from '@group-fitness/domain/time';
import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, useMutation} from '@tanstack/react-query';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {useNow} from '../../hooks/useNow';
import {markNoticesRead, noticesQuery} from '../../services/notices.api';
import {itemsOf} from '../../services/reads';
import {reread} from '../../services/reread';
import {dayLabel} from '../../utils/format';
import {useFrame} from '../frame/useFrame';
import {NoticeRow} from './NoticeRow';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation('inbox');
  const frame = useFrame(t('title'));

  const [zone] = useState(deviceZone);
  const today = localDate(useNow(), zone);
  const query = useInfiniteQuery({...noticesQuery, gcTime: 0});
  const notices = itemsOf(query.data);

  // The list is not read again after this, so what was new stays marked for the visit.
  // A failure needs no toast: the next visit marks them.
  const {mutate: markRead} = useMutation({
    mutationFn: markNoticesRead,
    onSuccess: () => reread(['GET /me']),
  });
  const newestUnread = notices?.find(notice => !notice.read)?.id;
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
      renderItem={notice => <NoticeRow notice={notice} />}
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
