import {localDate} from '@group-fitness/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {ListScreen} from '../../../components/layout/ListScreen';
import {Screen} from '../../../components/layout/Screen';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {useMe, useSelectedTribe} from '../../../hooks/useMe';
import {useNow} from '../../../hooks/useNow';
import {useRead} from '../../../hooks/useRead';
import {myClassesQuery} from '../../../services/classes.api';
import {useReminderState} from '../../../services/reminders';
import {dayLabel} from '../../../utils/format';
import {space} from '../../../utils/sizes';
import {
  agendaAt,
  comingReminder,
  dateOf,
} from '../../../widgets/classes/agenda';
import {ClassRow} from '../../../widgets/classes/ClassRow';
import {homeFrame} from '../../../widgets/frame/useFrame';
import {WeekHero} from '../../../widgets/progress/WeekHero';
import {NoTribeCard} from '../../../widgets/tribes/NoTribeCard';
import {AdminEntryCard} from './AdminEntryCard';
import {CheckInCard} from './CheckInCard';
import {NoClasses} from './NoClasses';
import {Refusals} from './Refusals';

// Made once, so that a change to a class does not redraw them.
const HERO = <WeekHero />;
const NOTICES = (
  <>
    <Refusals />
    <AdminEntryCard />
  </>
);

export function TodayScreen(): ReactElement {
  const {t} = useTranslation('today');
  const {tribes} = useMe();
  const selected = useSelectedTribe();
  const now = useNow();
  const query = useRead(myClassesQuery);
  const reminds = useReminderState(
    ({settings, permission}) =>
      settings?.beforeClass && permission === 'granted',
  );

  if (tribes.length === 0) {
    return (
      <Screen {...homeFrame}>
        {HERO}
        <NoTribeCard underRing />
        <Refusals />
      </Screen>
    );
  }

  const classes = query.data?.items.filter(
    ({tribeId}) => !selected || tribeId === selected.id,
  );
  const {featured, upcoming} = agendaAt(classes ?? [], now);
  const tribeNameOf = (tribeId: string): string | undefined =>
    selected ? undefined : tribes.find(({id}) => id === tribeId)?.name;
  const rows = upcoming.map((session, index) => {
    const before = upcoming[index - 1];
    return {session, opensDay: !before || dateOf(before) !== dateOf(session)};
  });

  return (
    <ListScreen
      {...homeFrame}
      above={
        <>
          {featured.length > 0 && HERO}
          {featured.map((session, index) => (
            <CheckInCard
              key={session.id}
              session={session}
              now={now}
              tribeName={tribeNameOf(session.tribeId)}
              underRing={index === 0}
              oneOfSeveral={featured.length > 1}
              minor={
                featured[0]?.myBooking === 'booked' &&
                session.myBooking !== 'booked'
              }
            />
          ))}
          {featured.length > 0 && NOTICES}
        </>
      }
      hero={featured.length === 0 && HERO}
      below={featured.length === 0 && NOTICES}
      listHeader={<SectionTitle title={t('next')} />}
      query={query}
      items={classes && rows}
      keyOf={({session}) => session.id}
      renderItem={({session, opensDay}) => (
        <>
          {opensDay && (
            <Text
              variant="tag"
              color="muted"
              role="heading"
              aria-level={3}
              style={styles.day}>
              {dayLabel(dateOf(session), localDate(now, session.timezone))}
            </Text>
          )}
          <ClassRow
            session={session}
            reminder={reminds ? comingReminder(session, now) : undefined}
            tribeName={tribeNameOf(session.tribeId)}
          />
        </>
      )}
      empty={<NoClasses tribe={selected} />}
    />
  );
}

const styles = StyleSheet.create({day: {paddingTop: space.sm}});
