import type {MyTribe} from '@group-fitness/domain/api/tribes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {Rows} from '../../../components/layout/Rows';
import {CheckInButton} from './CheckInButton';
import {FirstSteps} from './FirstSteps';
import {NeedsYou} from './NeedsYou';
import {TaughtRow} from './TaughtRow';
import type {TeachingDay} from './teaching';

interface Props {
  /** The tribes in view where I am staff. */
  tribes: MyTribe[];
  day: TeachingDay;
  now: number;
  tribeNameOf: (tribeId: string) => string | undefined;
}

/** What follows the class that an instructor teaches next. It draws nothing for a student. */
export function StaffCards({
  tribes,
  day: {lead, rest, open},
  now,
  tribeNameOf,
}: Props): ReactElement {
  const {t} = useTranslation('today');
  return (
    <>
      {tribes.map(tribe => (
        <FirstSteps key={tribe.id} tribe={tribe} />
      ))}
      {rest.length > 0 && (
        <Card title={t('staff.restOfDay')}>
          <Rows>
            {rest.map(session => (
              <TaughtRow
                key={session.id}
                session={session}
                tribeName={tribeNameOf(session.tribeId)}
              />
            ))}
          </Rows>
        </Card>
      )}

      {open.length > 0 && (
        <Card
          title={t('staff.ownCheckIn')}
          subtitle={t('staff.ownCheckInHint')}>
          {open.map(session => (
            <CheckInButton
              key={session.id}
              minor
              session={session}
              now={now}
              oneOfSeveral={open.length > 1 || session !== lead}
            />
          ))}
        </Card>
      )}
      {tribes.map(tribe => (
        <NeedsYou key={tribe.id} tribe={tribe} named={tribes.length > 1} />
      ))}
    </>
  );
}
