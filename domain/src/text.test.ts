import {expect, test} from 'vitest';
import {initials, tidyEmail, tidyLine} from './text';

test.each([
  ['ana', 'A'],
  [' Ana  de la Paz ', 'AP'],
  ['💃 e\u0301lan', 'É'],
  ['🔥 Sara (Lind) 💃🏽', 'SL'],
  ['💃 🔥', '💃'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, letters) => {
  expect(initials(name)).toBe(letters);
});

test.each([
  'Ana@Example.com ',
  '\u202aana@example.com\u202c',
  'ａｎａ＠example.com',
])('%s is ana@example.com', typed => {
  expect(tidyEmail(typed)).toBe('ana@example.com');
});

test.each([
  '\u3164',
  ' \uffa0\u200b ',
  '\u2800',
  '\u115f\u1160',
  '\ufe0f',
  '\u{e0020}',
])('%j draws nothing, so it is empty', text => {
  expect(tidyLine(text)).toBe('');
});
