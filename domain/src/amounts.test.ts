import fc from 'fast-check';
import {expect, test} from 'vitest';
import {editableAmount, parseAmount} from './amounts';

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
  ['€45', 'EUR', 4500],
  ['45,-', 'EUR', 4500],
  ['€ 1.250,–', 'EUR', 125000],
  ['45 pounds', 'GBP', 4500],
  ['45 zl', 'PLN', 4500],
  ['45 руб.', 'RUB', 4500],
  ['5000원', 'KRW', 5000],
  ['45,50 €', 'EUR', 4550],
  ['€.45', 'EUR', 45],
  ['45 euros', 'EUR', 4500],
  ['eur45', 'EUR', 4500],
  ['US$45', 'USD', 4500],
  ['$45', 'MXN', 4500],
  ['R$ 45,90', 'BRL', 4590],
  ['450 kr.', 'DKK', 45000],
  ['450:-', 'SEK', 45000],
  ['Fr. 45.–', 'CHF', 4500],
  ['￥5000', 'JPY', 5000],
  ['5000円', 'JPY', 5000],
  ['$45', 'EUR', 'otherCurrency'],
  ['45 USD', 'EUR', 'otherCurrency'],
  ['R$45', 'USD', 'otherCurrency'],
  ['US$45', 'MXN', 'otherCurrency'],
  ['45k', 'EUR', 'otherCurrency'],
  ['€-45', 'EUR', 'notANumber'],
  ['45-', 'EUR', 'notANumber'],
])('%s %s reads as %s', (typed, currency, expected) => {
  const amount = parseAmount(typed, currency);
  expect(amount.code ?? amount).toBe(expected);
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
            currency,
          ),
        ).toBe(minor);
      },
    ),
    {seed: 1},
  );
});
