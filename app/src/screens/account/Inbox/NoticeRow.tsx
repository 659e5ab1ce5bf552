import type {Notice} from '@group-fitness/domain/api/notices';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components/basics/Icon';
import {IconDisc} from '../../../components/basics/IconDisc';
import {Text} from '../../../components/basics/Text';
import {ListRow} from '../../../components/layout/ListRow';
import type {Tint} from '../../../utils/colors';
import {noticeText} from '../../../widgets/notices/noticeText';
import {useOpenNotice} from '../../../widgets/notices/useOpenNotice';

const LOOKS: Partial<Record<Notice['kind'], {icon: IconName; tint: Tint}>> = {
  class_cancelled: {icon: 'calendar-remove', tint: 'danger'},
  class_restored: {icon: 'calendar-check', tint: 'success'},
  class_changed: {icon: 'calendar-edit', tint: 'warning'},
  check_in_removed: {icon: 'account-remove-outline', tint: 'warning'},
  waitlist_promoted: {icon: 'calendar-check', tint: 'success'},
  place_free: {icon: 'calendar-plus', tint: 'success'},
  member_approved: {icon: 'account-group', tint: 'success'},
  photos_posted: {icon: 'image', tint: 'info'},
  photo_reported: {icon: 'flag', tint: 'danger'},
  poll_started: {icon: 'poll', tint: 'info'},
  request_received: {icon: 'message-text-outline', tint: 'info'},
  message_received: {icon: 'message-text-outline', tint: 'info'},
  monthly_summary: {icon: 'chart-donut', tint: 'info'},
  student_of_month: {icon: 'star', tint: 'warning'},
  birthday: {icon: 'cake-variant', tint: 'warning'},
  member_birthday: {icon: 'cake-variant', tint: 'warning'},
  join_anniversary: {icon: 'calendar-heart', tint: 'warning'},
  tribe_anniversary: {icon: 'party-popper', tint: 'warning'},
};

export function NoticeRow({
  notice,
  isNew,
}: {
  notice: Notice;
  isNew: boolean;
}): ReactElement {
  const {t} = useTranslation('inbox');
  const open = useOpenNotice();

  return (
    <ListRow
      leading={<IconDisc icon="bell-outline" {...LOOKS[notice.kind]} />}
      title={noticeText(notice, 'title')}
      subtitle={
        <>
          {isNew && (
            <Text variant="tag" color="action">
              {t('unread')}{' '}
            </Text>
          )}
          {noticeText(notice, 'body')}
        </>
      }
      onPress={() => open(notice)}
    />
  );
}
