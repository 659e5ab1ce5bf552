import {expect, test} from 'vitest';
import {codesIn} from './codes';

test.each([
  'k7m2qx',
  ' K7M-2QX ',
  'k7m 2qx.',
  'K7M2QX.',
  '“K7M2QX”',
  'Code: K7M2QX',
  'code:k7m2qx',
  'Code: k7m-2qx',
  'K7M2QX. Call 655 234 987',
  'Use K7M 2QX please',
  'Thanks! It is K7M2QX, see you the 2nd',
  'Join Salsa Norte on Group Fitness with the code K7M2QX. https://example.com/join/K7M2QX?ref=1',
])('%s is K7M2QX', typed => {
  expect(codesIn(typed)).toEqual(['K7M2QX']);
});

test('a code with no digit is found in any case, and two codes are both given', () => {
  expect(codesIn('code: abcdef')).toEqual(['ABCDEF']);
  expect(codesIn('k7m2qx or A3B4C5?')).toEqual(['K7M2QX', 'A3B4C5']);
});
