// What can be wrong with a field. The server sends the code, and whoever shows it chooses the words.
import {MAX_WHOLE_DIGITS} from '../amounts';
import {fill, type Blanks} from './message';

export const PROBLEMS = {
  required: 'Is required',
  empty: 'Must not be empty',
  wrongType: 'Must be of type {{type}}',
  notAChoice: 'Must be one of: {{choices}}',
  invalid: 'Is not valid',
  unreadable: 'Could not be read: {{reason}}',
  tooShort: 'Must have at least {{min}} characters',
  tooLong: 'Must have at most {{max}} characters',
  tooFewItems: 'Must have at least {{min}} items',
  tooManyItems: 'Must have at most {{max}} items',
  noneChosen: 'Choose at least one',
  tooManyChosen: 'Choose at most {{max}}',
  controlCharacters: 'Must not contain control characters',
  wholeNumber: 'Must be a whole number from {{min}} to {{max}}',
  uuid: 'Must be a UUID',
  idTaken: 'Belongs to something else',
  cursor: 'Must be the nextCursor of this list',
  email: 'Must be an email address',
  emailLetters: 'Must have no accents, and no letters but a to z',
  currentPassword: 'Enter your current password',
  code: 'Must be a code of {{length}} characters',
  twoCodes: 'That could be {{first}} or {{second}}. Enter one code',
  link: 'Must be a web address, such as https://example.com/list',
  receipt: 'Must be a receipt from the store',
  file: 'Must be one whole file',
  otherMember: 'Must be another active member of the tribe',
  optionsRepeat: 'The options must all be different',
  notAnOption: "Must be one of the poll's options",

  date: 'Must be a date such as 2027-03-23',
  month: 'Must be a month such as 2027-03',
  localTime: 'Must be a local time such as 2027-03-23T18:00',
  clockTime: 'Must be a time such as 18:00',
  instant: 'Must be an instant such as 2027-03-23T17:00:00Z',
  timezone: 'Must be a time zone such as Europe/Madrid',
  inFuture: 'Must not be in the future',
  beforeFirstDay: 'Must not be before the first day',
  startTooOld: 'Must be at most {{days}} days ago',
  startTooFar: 'Must be within {{days}} days',
  withinNextDays: 'Must be within the next {{days}} days',
  withinLastDays: 'Must be within the last {{days}} days',
  workoutDate: 'Must be today or up to {{days}} days back',
  bookedInPast:
    'People have booked this class, so it cannot move into the past',
  needsRepeat: 'Needs repeatWeekly',
  beforeFirstClass: 'Must not be before the first class',

  currency: 'Enter a currency code, such as EUR or USD',
  otherCurrency:
    '{{sign}} is not a known sign of {{currency}}. Leave it out, or change the currency',
  notANumber: 'Enter an amount, such as 45 or 86.40',
  ambiguousThousandths:
    'That mark could mean thousands or decimals. Leave out a thousands mark, or put a 0 first, as in 01.250',
  ambiguous:
    'That mark could mean thousands or decimals. Leave out the thousands mark, or use two decimals',
  tooManyDecimals: 'That has more decimals than this currency has',
  tooLarge: `Use at most ${MAX_WHOLE_DIGITS} digits before the decimals`,
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

export interface Problem {
  code: ProblemCode;
  /** What fills the blanks in its words. */
  values?: Record<string, string | number>;
}

export type ValuesOf<
  Code extends ProblemCode,
  Names extends string = Blanks<(typeof PROBLEMS)[Code]>,
> = [Names] extends [never] ? [] : [Record<Names, string | number>];

export function problem<Code extends ProblemCode>(
  code: Code,
  ...[values]: ValuesOf<Code>
): Problem {
  return {code, values};
}

export function problemText({code, values}: Problem): string {
  return fill(PROBLEMS[code], values);
}
