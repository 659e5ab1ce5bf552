import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {localDate} from '@group-fitness/domain/time';
import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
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
import {comingReminder, dateOf} from '../../../widgets/classes/agenda';
import {ClassRow} from '../../../widgets/classes/ClassRow';
import {homeFrame} from '../../../widgets/frame/useFrame';
import {WeekHero} from '../../../widgets/progress/WeekHero';
import {NoTribeCard} from '../../../widgets/tribes/NoTribeCard';
import {CheckInCard} from './CheckInCard';
import {NextToTeach} from './NextToTeach';
import {NoClasses} from './NoClasses';
import {Refusals} from './Refusals';
import {StaffCards} from './StaffCards';
import {TaughtRow} from './TaughtRow';
import {todayOf} from './todayOf';

// Made once, so that a change to a class does not redraw them.
const HERO = <WeekHero />;
const REFUSALS = <Refusals />;

export function TodayScreen(): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const {name, tribes} = useMe();
  const selected = useSelectedTribe();
  const now = useNow();
  const query = useRead(myClassesQuery);
  const reminds = useReminderState(
    ({settings, permission}) =>
      settings?.beforeClass && permission === 'granted',
  );
  const openClass = useCallback(
    ({id}: ClassSession) => navigation.navigate('Class', {classId: id}),
    [navigation],
  );

  if (tribes.length === 0) {
    return (
      <Screen {...homeFrame}>
        {HERO}
        <NoTribeCard underRing />
        {REFUSALS}
      </Screen>
    );
  }

  const classes = query.data?.items.filter(
    ({tribeId}) => !selected || tribeId === selected.id,
  );
  const {staffOf, taught, day, featured, upcoming, asStudent} = todayOf(
    name,
    selected ? [selected] : tribes,
    classes ?? [],
    now,
  );
  const tribeNameOf = (tribeId: string): string | undefined =>
    selected ? undefined : tribes.find(({id}) => id === tribeId)?.name;
  const rows = upcoming.map((session, index) => {
    const before = upcoming[index - 1];
    return {session, opensDay: !before || dateOf(before) !== dateOf(session)};
  });

  const checkIns = featured.map((session, index) => (
    <CheckInCard
      key={session.id}
      session={session}
      now={now}
      tribeName={tribeNameOf(session.tribeId)}
      underRing={asStudent && index === 0}
      oneOfSeveral={featured.length + day.open.length > 1}
      minor={
        staffOf.some(({id}) => id === session.tribeId) ||
        (featured[0]?.myBooking === 'booked' && session.myBooking !== 'booked')
      }
    />
  ));
  const rest = (
    <>
      {day.lead && (
        <NextToTeach
          session={day.lead}
          now={now}
          tribeName={tribeNameOf(day.lead.tribeId)}
          leads={!asStudent}
        />
      )}
      {REFUSALS}
      <StaffCards
        tribes={staffOf}
        day={day}
        now={now}
        tribeNameOf={tribeNameOf}
      />
    </>
  );
  const ringOverList = asStudent && featured.length === 0;

  return (
    <ListScreen
      {...homeFrame}
      above={
        !ringOverList && (
          <>
            {asStudent && HERO}
            {asStudent && checkIns}
            {rest}
            {!asStudent && checkIns}
          </>
        )
      }
      hero={ringOverList && HERO}
      below={ringOverList && rest}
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
          {taught.includes(session) ? (
            <TaughtRow
              session={session}
              tribeName={tribeNameOf(session.tribeId)}
            />
          ) : (
            <ClassRow
              session={session}
              reminder={reminds ? comingReminder(session, now) : undefined}
              tribeName={tribeNameOf(session.tribeId)}
              onOpen={openClass}
            />
          )}
        </>
      )}
      empty={<NoClasses tribe={selected} others={!!day.lead} />}
    />
  );
}

const styles = StyleSheet.create({day: {paddingTop: space.sm}});
