// Yup rules built from the bounds that the server enforces. Messages are
// functions, so a schema can be declared before the translations load.
import {isDate} from '@group-fitness/domain/dates';
import {limits, type Bounds} from '@group-fitness/domain/limits';
import {emailProblem, tidyEmail, tidyLine} from '@group-fitness/domain/text';
import {array, string, type Schema} from 'yup';
import type common from '../assets/locales/en/common';
import {commonText} from './commonText';
import {dateLabel} from './format';

type TextRule = Schema<string | undefined>;
type Blanks = Partial<Record<'min' | 'max' | 'date', string | number>>;

const say =
  (
    key: keyof typeof common.invalid,
    {min = '', max = '', date = ''}: Blanks = {},
  ) =>
  (): string =>
    commonText()(`invalid.${key}`, {min, max, date});

function sized({min, max}: Bounds, tidy: (text: string) => string): TextRule {
  return string().test((typed = '', {createError}) => {
    const {length} = tidy(typed);
    if (length > max) return createError({message: say('tooLong', {max})});
    if (length >= min) return true;
    return createError({
      message: length ? say('tooShort', {min}) : say('required'),
    });
  });
}

/** Text, measured without stray spaces. A minimum of 0 makes it optional. */
export function textRule(bounds: Bounds): TextRule {
  return sized(bounds, tidyLine);
}

/** A new password, measured exactly as typed. */
export function passwordRule(): TextRule {
  return sized(limits.password, typed => typed);
}

export function emailRule(): TextRule {
  return string().test((typed = '', {createError}) => {
    const found = emailProblem(tidyEmail(typed));
    return !found || createError({message: say(found)});
  });
}

/** Digits as typed. The form's value stays text: send `Number(value)`. */
export function wholeNumberRule({min, max}: Bounds): TextRule {
  return string().test(
    'wholeNumber',
    say('wholeNumber', {min, max}),
    (typed = '') =>
      /^\d+$/.test(typed.trim()) &&
      min <= Number(typed) &&
      Number(typed) <= max,
  );
}

/** A date (`2027-03-23`), between `min` and `max` inclusive. */
export function dateRule({
  min,
  max,
  optional = false,
}: {min?: string; max?: string; optional?: boolean} = {}): TextRule {
  return string().test((date = '', {createError}) => {
    const refuse = (key: 'tooEarly' | 'tooLate', limit: string) =>
      createError({message: say(key, {date: dateLabel(limit, 'date')})});
    if (!date && optional) return true;
    if (!isDate(date))
      return createError({
        message: say(date && optional ? 'halfDate' : 'date'),
      });
    if (min && isDate(min) && date < min) return refuse('tooEarly', min);
    if (max && date > max) return refuse('tooLate', max);
    return true;
  });
}

export function timeRule(): TextRule {
  return string()
    .required(say('time'))
    .matches(/^\d\d:\d\d$/, {message: say('time')});
}

export function choiceRule(): TextRule {
  return string().required(say('choice'));
}

export function choicesRule({min, max}: Bounds): Schema<unknown[] | undefined> {
  return array().min(min, say('tooFew', {min})).max(max, say('tooMany', {max}));
}
