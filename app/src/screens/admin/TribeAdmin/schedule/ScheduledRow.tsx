import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {classTitle} from '@group-fitness/domain/timetable';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../../components/basics/Badge';
import {Text} from '../../../../components/basics/Text';
import {times} from '../../../../components/basics/times';
import {IconButton} from '../../../../components/controls/IconButton';
import {ListRow} from '../../../../components/layout/ListRow';
import {dotted} from '../../../../utils/format';
import {countsText} from '../../../../widgets/classes/staffWords';

interface Props {
  session: ClassSession;
  onTask: (task: 'menu' | 'edit' | 'cancel') => void;
}

export function ScheduledRow({session, onTask}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const {discipline, startsAt, timezone} = session;
  const cancelled = session.status === 'cancelled';
  const named = {name: discipline, time: times.clock(startsAt, timezone)};
  const when = dotted(
    times.range(startsAt, session.durationMin, timezone),
    session.room,
    session.teacher,
    session.seriesId && t('weekly'),
  );

  return (
    <ListRow
      title={classTitle(session)}
      titleColor={cancelled ? 'muted' : 'text'}
      subtitle={
        cancelled ? (
          when
        ) : (
          <>
            {`${when}\n`}
            <Text variant="tag" color="action">
              {countsText(session)}
            </Text>
          </>
        )
      }
      onPress={() => onTask('menu')}
      trailing={
        cancelled ? (
          <Badge tint="danger" label={t('cancelled')} />
        ) : (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('editClass', named)}
              onPress={() => onTask('edit')}
            />
            <IconButton
              icon="calendar-remove-outline"
              color="danger"
              label={t('cancelClass', named)}
              onPress={() => onTask('cancel')}
            />
          </>
        )
      }
    />
  );
}
