import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../../components/basics/Badge';
import {Text} from '../../../../components/basics/Text';
import {times} from '../../../../components/basics/times';
import {IconButton} from '../../../../components/controls/IconButton';
import {ListRow} from '../../../../components/layout/ListRow';
import {dotted} from '../../../../utils/format';

interface Props {
  session: ClassSession;
  onOpen?: () => void;
  onEdit: () => void;
  onCancel: () => void;
}

export function ScheduledRow({
  session,
  onOpen,
  onEdit,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const {discipline, startsAt, timezone, waitingCount, checkedInCount} =
    session;
  const cancelled = session.status === 'cancelled';
  const named = {name: discipline, time: times.clock(startsAt, timezone)};
  const when = dotted(
    times.range(startsAt, session.durationMin, timezone),
    session.room,
    session.seriesId && t('weekly'),
  );
  const counts = dotted(
    t('booked', {booked: session.bookedCount, capacity: session.capacity}),
    waitingCount > 0 && t('waiting', {total: waitingCount}),
    checkedInCount > 0 && t('checkedIn', {total: checkedInCount}),
  );

  return (
    <ListRow
      title={discipline}
      titleColor={cancelled ? 'muted' : 'text'}
      subtitle={
        cancelled ? (
          when
        ) : (
          <>
            {`${when}\n`}
            <Text variant="tag" color={onOpen ? 'action' : 'muted'}>
              {counts}
            </Text>
          </>
        )
      }
      onPress={onOpen}
      trailing={
        cancelled ? (
          <Badge tint="danger" label={t('cancelled')} />
        ) : (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('editClass', named)}
              onPress={onEdit}
            />
            <IconButton
              icon="calendar-remove-outline"
              color="danger"
              label={t('cancelClass', named)}
              onPress={onCancel}
            />
          </>
        )
      }
    />
  );
}
