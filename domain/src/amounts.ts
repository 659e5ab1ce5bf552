// Amounts of money, as people type and read them.

import {code} from 'currency-codes';
import symbolOf from 'currency-symbol-map';
import type {Problem} from './messages/problems';
import {searchKey} from './search';
import {asTyped} from './text';

export const MAX_WHOLE_DIGITS = 9;

export function tidyCurrency(text: string): string {
  return asTyped(text).replace(/\s/g, '').toUpperCase();
}

/** Newer than the library's list, which is from June 2024. */
const NEWER_CURRENCIES = new Map([['XCG', 2]]);

/** By ISO 4217; undefined for an unknown currency. */
export function decimalsOf(typed: string): number | undefined {
  const currency = tidyCurrency(typed);
  return code(currency)?.digits ?? NEWER_CURRENCIES.get(currency);
}

type AmountProblem =
  | 'notANumber'
  | 'ambiguous'
  | 'ambiguousThousandths'
  | 'tooManyDecimals'
  | 'tooLarge';

function parseNumber(text: string, decimals: number): number | AmountProblem {
  if (!/\d/.test(text)) return 'notANumber';
  if (decimals > 0 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text))
    return decimals < 3 ? 'ambiguous' : 'ambiguousThousandths';
  // Thousands come in threes (lakhs in twos) with one mark; decimals follow the other.
  const parts =
    /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/.exec(
      text,
    ) ?? /^(\d*)(?:([.,])(\d*))?$/.exec(text);
  if (!parts) return 'notANumber';
  const [, grouped = '', , fraction = ''] = parts;
  const whole = grouped.replace(/[.,]/g, '');
  if (fraction.length > decimals) return 'tooManyDecimals';
  if (Number(whole) >= 10 ** MAX_WHOLE_DIGITS) return 'tooLarge';
  return Number(whole + fraction.padEnd(decimals, '0'));
}

/** What people write at home, beside the library's symbols. */
const LOCAL_SIGNS: Record<string, string> = {
  BRL: 'REAIS',
  CHF: 'FR',
  RUB: 'РУБ',
  TRY: 'TL',
  CNY: '元',
  INR: 'RS',
  JPY: '円',
  KRW: '원',
};

/** Its code, symbol or name: `EUR`, `€` or `euros`, and both `US$` and `$`. */
function isSignOf(currency: string, typed: string): boolean {
  const plain = (text = ''): string => searchKey(text).toUpperCase();
  const sign = plain(typed);
  const symbol = plain(symbolOf(currency));
  const [, country, mark = ''] = /^([A-Z]*)(\p{Sc})$/u.exec(sign) ?? [];
  return (
    [currency, symbol, plain(LOCAL_SIGNS[currency])].includes(sign) ||
    (country !== undefined &&
      currency.startsWith(country) &&
      symbol.endsWith(mark)) ||
    plain(code(currency)?.currency)
      .split(' ')

      .some(name => sign === name || sign === `${name}S`)
  );
}

const SIGN = '((?:[\\p{L}\\p{Sc}]+\\.?)?)';
const SIGNED_NUMBER = new RegExp(`^${SIGN}([\\d.,]+)${SIGN}$`, 'u');
/** As in `45,-`. */
const DASH_FOR_DECIMALS = /(?:([.,])|:)[-–—]+(?![-–—\d])/;

/** Gives whole minor units, or why the text cannot be read. */
export function parseAmount(
  typed: string,
  typedCurrency: string,
): number | Problem {
  const currency = tidyCurrency(typedCurrency);
  const decimals = decimalsOf(currency);
  const [, before, digits = '', after] =
    SIGNED_NUMBER.exec(
      asTyped(typed)
        .replace(/\s|['’](?=\d{3})/g, '')
        .replace(DASH_FOR_DECIMALS, '$1'),
    ) ?? [];
  // `Fr.45` is forty-five, but `€.45` is not.
  const point = /\p{Sc}\.$/u.test(before ?? '') ? '.' : '';
  const amount = parseNumber(point + digits, decimals ?? 2);
  if (typeof amount !== 'number') return {code: amount};
  const sign = [before, after].find(each => each && !isSignOf(currency, each));
  // An unknown currency is that field's own problem.
  return sign && decimals !== undefined
    ? {code: 'otherCurrency', values: {sign, currency}}
    : amount;
}

/** As `86.40`. */
export function formatAmount(amountMinor: number, currency: string): string {
  const decimals = decimalsOf(currency) ?? 0;
  return (amountMinor / 10 ** decimals).toFixed(decimals);
}

/** An amount that `parseAmount` reads back the same. */
export function editableAmount(amountMinor: number, currency: string): string {
  return formatAmount(amountMinor, currency).replace(
    /^[1-9]\d{0,2}\.\d{3}$/,
    '0$&',
  );
}
