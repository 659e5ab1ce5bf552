import {addDays, isDate, mondayOf, weekOf} from '@group-fitness/domain/dates';
import {
  firstDates,
  isoWeekday,
  WEEKDAYS,
} from '@group-fitness/domain/timetable';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MultiChoiceGroup} from '../../../../../components/controls/MultiChoiceGroup';
import {SwitchRow} from '../../../../../components/controls/SwitchRow';
import {DateTimeField} from '../../../../../components/form/DateTimeField';
import {useFormField} from '../../../../../components/form/useFormField';
import {dateLabel} from '../../../../../utils/format';

export interface RepeatValues {
  /** With none, the class is held once. */
  weekdays: number[];
  lastDate: string;
}

/** The switch and the days are one choice: a day turns the switch on, and the switch chooses the date's day. */
export function RepeatFields({today}: {today: string}): ReactElement {
  const {t} = useTranslation('schedule');
  const typed = useFormField<string>('localDate').value;
  const date = isDate(typed) ? typed : today;
  const {value: weekdays, setValue} = useFormField<number[]>('weekdays');
  const monday = mondayOf(weekOf(date));
  const [first] = firstDates(date, weekdays);

  return (
    <>
      <SwitchRow
        label={t('form.repeat')}
        hint={
          first
            ? t('form.firstOn', {date: dateLabel(first)})
            : t('form.repeatHint')
        }
        value={!!first}
        onChange={on => setValue(on ? [isoWeekday(date)] : [])}
      />
      <MultiChoiceGroup
        label={t('form.weekdays')}
        options={WEEKDAYS.map(value => ({
          value,
          label: dateLabel(addDays(monday, value - 1), 'weekday'),
        }))}
        values={weekdays}
        onChange={setValue}
      />
      {!!first && (
        <DateTimeField
          name="lastDate"
          mode="date"
          optional
          label={t('form.lastDate')}
          hint={t('form.lastDateHint')}
        />
      )}
    </>
  );
}
