import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {addDays, mondayOf, weekOf} from '@group-fitness/domain/dates';
import {closureOn, WEEKDAYS} from '@group-fitness/domain/timetable';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../../components/basics/Text';
import {Button} from '../../../../components/controls/Button';
import {IconButton} from '../../../../components/controls/IconButton';
import {Card} from '../../../../components/layout/Card';
import {Loaded} from '../../../../components/layout/Loaded';
import {dateLabel} from '../../../../utils/format';
import {space} from '../../../../utils/sizes';
import {dateOf} from '../../../../widgets/classes/agenda';
import {lastDayShown, useClassesOn, type ViewProps} from './view';
import {WeekDay} from './WeekDay';

/** Seven columns in a wide window, and seven rows on a phone. */
export function WeekView({
  tribe,
  today,
  date,
  closures,
  switcher,
  onDate,
  onTask,
  wide,
}: ViewProps & {wide: boolean}): ReactElement {
  const {t} = useTranslation('schedule');
  const from = mondayOf(weekOf(date));
  const to = addDays(from, 6);
  const {classes, query} = useClassesOn(tribe, {from, to});
  const days = WEEKDAYS.map(day => addDays(from, day - 1));
  const ofDay = (day: string): ClassSession[] =>
    classes
      .filter(session => dateOf(session) === day)
      .sort(
        (a, b) =>
          a.startsAt.localeCompare(b.startsAt) || a.room.localeCompare(b.room),
      );
  const week = (
    <View style={wide && styles.grid}>
      {days.map(day => (
        <WeekDay
          key={day}
          date={day}
          isToday={day === today}
          isClosed={!!closureOn(closures, day)}
          classes={ofDay(day)}
          wide={wide}
          onOpen={session => onTask({kind: 'menu', session})}
        />
      ))}
    </View>
  );
  const add = (
    <Button
      size={wide ? 'small' : 'regular'}
      icon="plus"
      label={t('add')}
      disabled={tribe.frozen}
      onPress={() =>
        onTask({kind: 'add', date: from <= today && today <= to ? today : from})
      }
    />
  );
  const heading = (
    <View style={styles.heading}>
      <IconButton
        repeatable
        icon="chevron-left"
        label={t('week.previous')}
        onPress={() => onDate(addDays(date, -7))}
      />
      <Text
        variant="heading"
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        centered
        style={styles.dates}>
        {t('range', {
          from: dateLabel(from, 'dayOfMonth'),
          to: dateLabel(to, 'date'),
        })}
      </Text>
      <IconButton
        repeatable
        icon="chevron-right"
        label={t('week.next')}
        disabled={to >= lastDayShown(today)}
        onPress={() => onDate(addDays(date, 7))}
      />
    </View>
  );

  return (
    <Card>
      {wide ? (
        <View style={styles.bar}>
          {switcher}
          <View style={styles.middle}>{heading}</View>
          {add}
        </View>
      ) : (
        <>
          {switcher}
          {heading}
        </>
      )}
      {days.some(day => ofDay(day).length > 0) ? (
        week
      ) : (
        <Loaded query={query}>{() => week}</Loaded>
      )}
      {!wide && add}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', gap: space.sm},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  middle: {width: 340},
  heading: {flexDirection: 'row', alignItems: 'center'},
  dates: {flex: 1},
});
