import {isBelievableTime} from '@group-fitness/domain/checkIn';
import {localDate} from '@group-fitness/domain/time';
import {WORKOUT_MINUTES} from '@group-fitness/domain/workouts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {times} from '../../../components/basics/times';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {showToast} from '../../../components/overlays/toast';
import {useMe} from '../../../hooks/useMe';
import {useNow} from '../../../hooks/useNow';
import {useQueue} from '../../../hooks/useQueue';
import {useWrite} from '../../../hooks/useWrite';
import {dropItem, type QueueItem} from '../../../services/queue/items';
import {enqueue} from '../../../services/queue/queue';
import {codeText, type FailureCode} from '../../../utils/apiError';
import {dotted} from '../../../utils/format';

/** What the server turned down stays here until the person has dealt with it. */
export function RefusedTaps(): ReactElement {
  const {t} = useTranslation('today');
  const dismiss = useWrite(dropItem);
  return (
    <>
      {useQueue('checkIn', 'undoCheckIn').map(item => {
        if (item.state !== 'refused') return null;
        return item.kind === 'checkIn' ? (
          <RefusedTap key={item.id} item={item} code={item.code} />
        ) : (
          <Banner
            key={item.id}
            tint="warning"
            title={t('undoRefused')}
            message={codeText(item.code)}
            action={{label: t('dismiss'), onPress: () => dismiss.mutate(item)}}
          />
        );
      })}
    </>
  );
}

function RefusedTap({
  item,
  code,
}: {
  item: QueueItem<'checkIn'>;
  code: FailureCode;
}): ReactElement {
  const {t} = useTranslation('today');
  const {homeZone} = useMe();
  const {id, at} = item.payload;
  const {discipline, startsAt, timezone, durationMin} = item.payload.class;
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
    });
    await dropItem(item);
    showToast(t('refused.logged'));
  });
  const dismiss = useWrite(dropItem);
  // A workout is entered as of the tap's time, so it has the tap's limits.
  const canLog = isBelievableTime(Date.parse(at), useNow());

  return (
    <Card
      title={t('refused.title')}
      subtitle={dotted(discipline, times.dayAndTime(startsAt, timezone))}>
      <Banner tint="warning" message={codeText(code)} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('dismiss')}
          onPress={() => dismiss.mutate(item)}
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
