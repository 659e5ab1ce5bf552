import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {classTitle} from '@group-fitness/domain/timetable';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {times} from '../../components/basics/times';
import {TimeTile} from '../../components/basics/TimeTile';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/layout/ListRow';
import {dateLabel, dotted} from '../../utils/format';
import {dateOf} from './agenda';
import {useBooking} from './useBooking';

interface Props {
  session: ClassSession;
  tribeName?: string;
  /** When this phone would remind me of it. */
  reminder?: number;
  /** For a place where the row goes once its class is booked. */
  onBooked?: (session: ClassSession) => void;
  onOpen?: (session: ClassSession) => void;
}

// Today draws many, and a booking changes one.
export const ClassRow = memo(function ClassRow({
  session,
  tribeName,
  reminder,
  onBooked,
  onOpen,
}: Props): ReactElement {
  const {t} = useTranslation('today');
  const {held, busy, book, cancel, leave} = useBooking(session, onBooked);

  const {
    discipline,
    startsAt,
    timezone,
    room,
    placesLeft,
    waitingCount,
    waitlistPosition,
  } = session;
  const cancelled = session.cancelledAt !== null;

  const clock = times.clock(startsAt, timezone);
  const zonedTime = times.time(startsAt, timezone);
  const name = `${discipline}, ${times.dayAndTime(startsAt, timezone)}`;

  const places =
    placesLeft > 0
      ? t('place.left', {count: placesLeft})
      : dotted(
          t('place.full'),
          waitingCount > 0 && t('place.waiting', {count: waitingCount}),
        );
  const myPlace = {
    booked: dotted(
      t('place.booked'),
      reminder
        ? t('place.reminder', {time: times.clock(reminder, timezone)})
        : places,
    ),
    waitlisted: t('place.position', {
      position: waitlistPosition ?? waitingCount,
    }),
    none: places,
  }[held ?? 'none'];

  // After the cut-off, a freed place goes to whoever books it first.
  const step =
    held === 'booked' ? 'cancel' : held && placesLeft === 0 ? 'leave' : 'book';

  return (
    <ListRow
      leading={
        <TimeTile time={clock} day={dateLabel(dateOf(session), 'weekday')} />
      }
      title={classTitle(session)}
      onPress={onOpen && (() => onOpen(session))}
      titleColor={cancelled ? 'muted' : undefined}
      subtitle={dotted(
        !cancelled && myPlace,
        room,
        session.teacher,
        tribeName,
        zonedTime !== clock && zonedTime,
      )}
      trailing={
        cancelled ? (
          <Badge label={t('place.cancelled')} tint="danger" />
        ) : (
          <Button
            size="small"
            variant={step === 'book' && placesLeft > 0 ? 'primary' : 'outline'}
            label={t(step)}
            aria-label={t(`${step}Class`, {name})}
            busy={busy}
            onPress={{book, cancel, leave}[step]}
          />
        )
      }
    />
  );
});
