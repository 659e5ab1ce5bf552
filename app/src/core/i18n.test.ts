test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(global, 'Intl', {DateTimeFormat: Intl.DateTimeFormat});
  const {i18n} = require('./i18n');

  expect(
    [0, 1, 2].map(count => i18n.t('today:staff.needs.applicants', {count})),
  ).toEqual([
    '0 people are waiting to join',
    '1 person is waiting to join',
    '2 people are waiting to join',
  ]);
});

test('a name is never read as a template', () => {
  const {i18n} = require('./i18n');
  const name = '<b>{{name}} $t(common:back)';

  expect(i18n.t('tribes:mine.left', {name})).toBe(`You left ${name}`);
});

test('an error code from a newer server still gets words', () => {
  const {codeText} = require('../utils/apiError');

  expect(codeText('class_full')).toBe('Class full');
  expect(codeText('not_invented_yet')).toBe('Something went wrong. Try again.');
});
