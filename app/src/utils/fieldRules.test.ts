import '../../test/english';
import {
  choicesRule,
  dateRule,
  emailRule,
  passwordRule,
  textRule,
  wholeNumberRule,
} from './fieldRules';

const rules = {
  text: textRule({min: 1, max: 5}),
  optionalText: textRule({min: 0, max: 5}),
  password: passwordRule(),
  email: emailRule(),
  minutes: wholeNumberRule({min: 5, max: 300}),
  date: dateRule({min: '2027-01-01', max: '2027-01-08'}),
  optionalDate: dateRule({optional: true}),
  choices: choicesRule({min: 1, max: 2}),
};
const WHOLE_NUMBER = 'Enter a whole number from 5 to 300';

test.each([
  ['text', '  a   bc '],
  ['optionalText', undefined],
  ['password', 'seven 7 '],
  ['email', ' Ana@Example.com '],
  ['minutes', ' 300 '],
  ['date', '2027-01-08'],
  ['optionalDate', undefined],
])('the %s rule takes %j', (rule, typed) => {
  expect(rules[rule].isValidSync(typed)).toBe(true);
});

test.each([
  ['text', '   ', 'Fill this in'],
  ['text', 'abcdef', 'Use at most 5 characters'],
  ['password', 'short', 'Use at least 8 characters'],
  ['email', 'ana@example', 'Enter an email address'],
  ['email', 'josé@example.com', 'no accents'],
  ['minutes', undefined, WHOLE_NUMBER],
  ['minutes', '4', WHOLE_NUMBER],
  ['minutes', '1e2', WHOLE_NUMBER],
  ['minutes', '7,5', WHOLE_NUMBER],
  ['date', '2027-02-30', 'Choose a date'],
  ['date', '2026-12-31', 'Choose 1 Jan 2027 or later'],
  ['date', '2027-01-09', 'Choose 8 Jan 2027 or earlier'],
  ['choices', [], 'Choose at least 1'],
])('the %s rule refuses %j', (rule, typed, message) => {
  expect(() => rules[rule].validateSync(typed)).toThrow(message);
});
