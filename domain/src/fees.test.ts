import fc from 'fast-check';
import {expect, test} from 'vitest';
import {decimalsOf, editableAmount, parseAmount} from './fees';

test.each([
  ['86,40', 'EUR', 8640],
  ['86.4', 'eur', 8640],
  [' 1 234,50 ', 'EUR', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1,234.50', 'USD', 123450],
  ['1,23,456.50', 'INR', 12345650],
  ['1.234.567', 'COP', 123456700],
  ['1’250.50', 'CHF', 125050],
  ["12'50", 'CHF', 'notANumber'],
  ['５０００', 'ｊｐｙ', 5000],
  ['25.000', 'CLP', 25000],
  ['0.250', 'KWD', 250],
  ['75,50', 'xcg', 7550],
  ['1,234', 'EUR', 'ambiguous'],
  ['1.250', 'KWD', 'ambiguousThousandths'],
  ['1234.567', 'EUR', 'tooManyDecimals'],
  ['10.5', 'JPY', 'tooManyDecimals'],
  ['1.2.3', 'EUR', 'notANumber'],
  ['-5', 'EUR', 'notANumber'],
  [',', 'EUR', 'notANumber'],
  ['1000000000', 'EUR', 'tooLarge'],
])('%s %s reads as %s', (typed, currency, expected) => {
  expect(parseAmount(typed, decimalsOf(currency))).toBe(expected);
});

test('an amount reads back the same from the form, with either mark', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.nat(999_999), fc.nat(999_999_999)),
      fc.constantFrom('JPY', 'EUR', 'KWD'),
      fc.constantFrom('.', ','),
      (minor, currency, mark) => {
        expect(
          parseAmount(
            editableAmount(minor, currency).replace('.', mark),
            decimalsOf(currency),
          ),
        ).toBe(minor);
      },
    ),
    {seed: 1},
  );
});
