import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {classTitle} from '@group-fitness/domain/timetable';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/basics/Badge';
import {times} from '../../../components/basics/times';
import {TimeTile} from '../../../components/basics/TimeTile';
import {ListRow} from '../../../components/layout/ListRow';
import {dateLabel, dotted} from '../../../utils/format';
import {dateOf} from '../../../widgets/classes/agenda';
import {countsText} from '../../../widgets/classes/staffWords';
import {useOpenRoll} from './useOpenRoll';

/** A class that I teach: its counts, in place of a Book button. */
export const TaughtRow = memo(function TaughtRow({
  session,
  tribeName,
}: {
  session: ClassSession;
  tribeName?: string;
}): ReactElement {
  const {t} = useTranslation('today');
  const openRoll = useOpenRoll();
  const cancelled = session.cancelledAt !== null;
  return (
    <ListRow
      leading={
        <TimeTile
          time={times.clock(session.startsAt, session.timezone)}
          day={dateLabel(dateOf(session), 'weekday')}
        />
      }
      title={classTitle(session)}
      titleColor={cancelled ? 'muted' : undefined}
      subtitle={dotted(
        !cancelled && countsText(session),
        session.room,
        tribeName,
      )}
      trailing={
        cancelled && <Badge label={t('place.cancelled')} tint="danger" />
      }
      onPress={() => openRoll(session)}
    />
  );
});
