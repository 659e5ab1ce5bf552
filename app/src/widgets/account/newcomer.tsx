// What both ways of signing up ask about the person.
import type {Newcomer} from '@group-fitness/domain/api/accounts';
import {
  DEFAULT_WEEKLY_GOAL,
  EARLIEST_BIRTHDAY,
  limits,
} from '@group-fitness/domain/limits';
import {deviceZone, localDate} from '@group-fitness/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {lazy} from 'yup';
import {Stepper} from '../../components/controls/Stepper';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FieldFrame} from '../../components/form/FieldFrame';
import {useFormField} from '../../components/form/useFormField';
import {serverNow} from '../../core/serverClock';
import {dateRule, textRule} from '../../utils/fieldRules';

const today = (): string => localDate(serverNow(), deviceZone());

export const blankNewcomer = {
  name: '',
  birthday: '',
  weeklyGoal: DEFAULT_WEEKLY_GOAL,
};

export const newcomerRules = {
  name: textRule(limits.name),
  birthday: lazy(() =>
    dateRule({min: EARLIEST_BIRTHDAY, max: today(), optional: true}),
  ),
};

export function toNewcomer({
  name,
  birthday,
  weeklyGoal,
}: typeof blankNewcomer): Newcomer {
  return {name, birthday: birthday || null, weeklyGoal, timezone: deviceZone()};
}

export function BirthdayField(): ReactElement {
  const {t} = useTranslation('accounts');

  return (
    <DateTimeField
      name="birthday"
      mode="date"
      optional
      min={EARLIEST_BIRTHDAY}
      max={today()}
      label={t('fields.birthday')}
      hint={t('fields.birthdayHint')}
    />
  );
}

export function BirthdayAndGoalFields(): ReactElement {
  const {t} = useTranslation('accounts');
  const goal = useFormField<number>('weeklyGoal');

  return (
    <>
      <BirthdayField />
      <FieldFrame
        label={t('fields.weeklyGoal')}
        hint={t('fields.weeklyGoalHint')}
        error={goal.error}>
        <Stepper
          label={t('fields.weeklyGoal')}
          bounds={limits.weeklyGoal}
          value={goal.value}
          onChange={goal.setValue}
        />
      </FieldFrame>
    </>
  );
}
