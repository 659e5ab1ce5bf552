import type {Roll} from '@group-fitness/domain/api/attendance';
import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {hasAuthority} from '@group-fitness/domain/permissions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {RingHero} from '../../../components/charts/RingHero';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {useTribe} from '../../../hooks/useMe';
import {useRead} from '../../../hooks/useRead';
import {rollQuery} from '../../../services/attendance.api';
import {countsText} from '../../../widgets/classes/staffWords';
import {ClassHeading} from './ClassHeading';
import {useOpenRoll} from './useOpenRoll';

const NAMES_SHOWN = 5;

interface Props {
  session: ClassSession;
  now: number;
  tribeName?: string;
  /** It is the screen's first card, and so has the ring. */
  leads: boolean;
}

function firstTimersOf({items, notIn}: Roll): string[] {
  return [
    ...items.filter(({firstClass, isStaff}) => firstClass && !isStaff),
    ...notIn.filter(({lastAttendedAt}) => lastAttendedAt === null),
  ].map(({name}) => name);
}

export function NextToTeach({
  session,
  now,
  tribeName,
  leads,
}: Props): ReactElement {
  const {t} = useTranslation('today');
  const openRoll = useOpenRoll();
  const tribe = useTribe(session.tribeId);
  const seesRoll = !!tribe && hasAuthority(tribe, 'attendance');
  const roll = useRead({...rollQuery(session.id), enabled: seesRoll}).data;
  const newcomers = seesRoll && roll ? firstTimersOf(roll) : undefined;
  const {bookedCount, capacity, waitingCount, placesLeft} = session;

  return (
    <>
      {leads && (
        <RingHero
          progress={Math.min(1, bookedCount / capacity)}
          value={String(bookedCount)}
          caption={t('staff.booked')}
          left={{value: waitingCount, caption: t('staff.waiting')}}
          right={
            newcomers
              ? {
                  value: newcomers.length,
                  caption: t('staff.firstTimers', {count: newcomers.length}),
                }
              : {
                  value: placesLeft,
                  caption: t('staff.placesLeft', {count: placesLeft}),
                }
          }
        />
      )}
      <Card underRing={leads}>
        <ClassHeading
          session={session}
          now={now}
          open={now >= Date.parse(session.startsAt)}
          tribeName={tribeName}
        />
        {!leads && (
          <Text variant="tag" centered>
            {countsText(session)}
          </Text>
        )}
        {!!newcomers?.length && (
          <Text variant="tag" color="warning" centered>
            {t(
              newcomers.length > NAMES_SHOWN
                ? 'staff.firstClassAndMore'
                : 'staff.firstClass',
              {names: newcomers.slice(0, NAMES_SHOWN).join(', ')},
            )}
          </Text>
        )}
        <Button
          size={leads ? 'large' : 'regular'}
          icon={seesRoll ? 'account-check-outline' : undefined}
          label={t(seesRoll ? 'staff.openRoll' : 'staff.openClass')}
          onPress={() => openRoll(session)}
        />
      </Card>
    </>
  );
}
