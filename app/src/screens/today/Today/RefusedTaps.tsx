import {isBelievableTime} from '@group-fitness/domain/checkIn';
import {localDate} from '@group-fitness/domain/time';
import {WORKOUT_MINUTES} from '@group-fitness/domain/workouts';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {times} from '../../../components/basics/times';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {showToast} from '../../../components/overlays/toast';
import {inBackground} from '../../../core/disk';
import {useEntries} from '../../../hooks/useEntries';
import {useMe} from '../../../hooks/useMe';
import {useNow} from '../../../hooks/useNow';
import {useQueue} from '../../../hooks/useQueue';
import {useRead} from '../../../hooks/useRead';
import {useWrite} from '../../../hooks/useWrite';
import {progressQuery} from '../../../services/progress.api';
import {dropItem, type QueueItem} from '../../../services/queue/items';
import {enqueue} from '../../../services/queue/queue';
import {codeText} from '../../../utils/apiError';
import {dotted} from '../../../utils/format';

type Refused = QueueItem<'checkIn'> & {state: 'refused'};

/** One card for each class, however often it was tapped. */
export function RefusedTaps(): ReactNode {
  const byClass = new Map<string, [Refused, ...Refused[]]>();
  for (const item of useQueue('checkIn'))
    if (item.state === 'refused')
      byClass.set(item.payload.classId, [
        item,
        ...(byClass.get(item.payload.classId) ?? []),
      ]);
  return Array.from(byClass, ([classId, taps]) => (
    <RefusedClass key={classId} taps={taps} />
  ));
}

function RefusedClass({
  taps,
}: {
  taps: [latest: Refused, ...Refused[]];
}): ReactNode {
  const {t} = useTranslation('today');
  const {homeZone} = useMe();
  const [{code, payload}] = taps;
  const {id, at, classId} = payload;
  const {discipline, startsAt, timezone, durationMin} = payload.class;
  const dropAll = (): Promise<unknown> => Promise.all(taps.map(dropItem));
  const log = useWrite(async () => {
    // With the tap's own id, a repeat cannot log it twice.
    await enqueue('workout', {
      id,
      discipline,
      date: localDate(Date.parse(at), homeZone),
      durationMin: Math.min(
        Math.max(durationMin, WORKOUT_MINUTES.min),
        WORKOUT_MINUTES.max,
      ),
      loggedAt: at,
      standsFor: classId,
    });
    await dropAll();
    showToast(t('refused.logged'));
  });
  const dismiss = useWrite(dropAll);
  // As the server has them: a tap that is still on its way may yet be refused too.
  const saved = useRead(progressQuery).data?.recent.entries;
  const isIn = saved?.some(entry => entry.classId === classId);
  const isLogged = useEntries(saved)?.some(
    ({standsFor}) => standsFor === classId,
  );
  useEffect(() => {
    if (isIn) inBackground(Promise.all(taps.map(dropItem)));
  }, [isIn, taps]);
  // A workout is entered as of the tap's time, so it has the tap's limits.
  const canLog = isBelievableTime(Date.parse(at), useNow()) && !isLogged;
  if (isIn) return null;

  return (
    <Card
      title={t('refused.title')}
      subtitle={dotted(discipline, times.dayAndTime(startsAt, timezone))}>
      <Banner tint="warning" message={codeText(code)} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('dismiss')}
          onPress={() => dismiss.mutate()}
        />
        {canLog && (
          <Button
            label={t('refused.logWorkout')}
            busy={log.isPending}
            onPress={() => log.mutate()}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
