import {expect, test} from 'vitest';
import {hasWords, searchKey, searchWords} from './search';

const finds = (search, name) => hasWords(searchKey(name), searchWords(search));

test.each([
  ['bjorn', 'Bjørn Ødegård'],
  ['odegard', 'Bjørn Ødegård'],
  ['BJØRN', 'Bjorn'],
  ['strasse', 'Straße'],
  ['oeil', 'Œil'],
  ['dorde', 'Đorđe'],
  ['fiona', 'ﬁona'],
  ['ilker', 'İlker'],
  ['zaneta', 'Ƶaneta'],
  ['soren', 'Sǿren'],
  ["o'neil", 'Aoife O’Neil'],
  ['oneil', 'Aoife O’Neil'],
  ['o´neil', "Aoife O'Neil"],
  ['anne marie', 'Anne-Marie'],
  ['anne-marie', 'Anne Marie'],
  ['pena jose', 'José Peña'],
  ['мария', 'Мария'],
  ['', 'Anyone'],
])('%s finds %s', (search, name) => {
  expect(finds(search, name)).toBe(true);
});

test.each([
  ['pena ana', 'José Peña'],
  ['_', 'José Peña'],
  ['epe', 'José Peña'],
])('%s does not find %s', (search, name) => {
  expect(finds(search, name)).toBe(false);
});

test('every Latin letter with a stroke has a plain key', () => {
  expect(searchKey('ØŁĐĦŦȺɃȻɆǤƗɈꝀȽⱣɌȾɄɎƵ')).toBe('oldhtabcegijklprtuyz');
});
