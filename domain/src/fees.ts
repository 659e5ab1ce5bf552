import {code} from 'currency-codes';
import {asTyped} from './text';

export const FEE_STATUSES = ['paid', 'pending', 'overdue'] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

export const FEE_NOTE = {min: 0, max: 200};
export const MAX_WHOLE_DIGITS = 9;

/** A pending fee becomes overdue once its month has ended. */
export function feeStatusIn(
  {status, period}: {status: FeeStatus; period: string},
  thisMonth: string,
): FeeStatus {
  return status === 'pending' && period < thisMonth ? 'overdue' : status;
}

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

/** Gives whole minor units, or why the text cannot be read. */
export function parseAmount(
  typed: string,
  decimals: number,
): number | AmountProblem {
  const text = asTyped(typed).replace(/\s|['’](?=\d{3})/g, '');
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

/** As `86.40`. */
export function formatAmount(amountMinor: number, currency: string): string {
  const decimals = decimalsOf(currency) ?? 0;
  return (amountMinor / 10 ** decimals).toFixed(decimals);
}

/** An amount as a form shows it, which `parseAmount` reads back the same. */
export function editableAmount(amountMinor: number, currency: string): string {
  return formatAmount(amountMinor, currency).replace(
    /^[1-9]\d{0,2}\.\d{3}$/,
    '0$&',
  );
}
