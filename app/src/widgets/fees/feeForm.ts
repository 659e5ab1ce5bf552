import {
  decimalsOf,
  formatAmount,
  parseAmount,
} from '@group-fitness/domain/amounts';
import type {Fee, FeeInput} from '@group-fitness/domain/api/fees';
import {addMonths} from '@group-fitness/domain/dates';
import {FEE_NOTE} from '@group-fitness/domain/fees';
import {object, string} from 'yup';
import {i18n} from '../../core/i18n';
import {problemWords} from '../../utils/apiError';
import {choiceRule, textRule} from '../../utils/fieldRules';

const MONTHS_AHEAD = 12;
const MONTHS_BACK = 24;

export const feeSchema = object({
  amount: string().test((typed = '', {parent, createError}) => {
    const amount = parseAmount(
      typed,
      (parent as Partial<FeeInput>).currency ?? '',
    );
    return (
      typeof amount === 'number' || createError({message: problemWords(amount)})
    );
  }),
  currency: string().test(
    'known',
    () => problemWords({code: 'currency'}),
    (typed = '') => decimalsOf(typed) !== undefined,
  ),
  note: textRule(FEE_NOTE),
});

export const newFeeSchema = feeSchema.shape({membershipId: choiceRule()});

export function payerName({userId, name}: Fee): string {
  return userId === null ? i18n.t('fees:deletedAccount') : name;
}

export function moneyText({amountMinor, currency}: Fee): string {
  return i18n.t('fees:money', {
    amount: formatAmount(amountMinor, currency),
    currency,
  });
}

/** The likeliest first: next month, this one and those before, then the rest of the year ahead. */
export function monthsAround(thisMonth: string): string[] {
  return [
    ...Array.from({length: MONTHS_BACK + 2}, (_, index) =>
      addMonths(thisMonth, 1 - index),
    ),
    ...Array.from({length: MONTHS_AHEAD - 1}, (_, index) =>
      addMonths(thisMonth, 2 + index),
    ),
  ];
}
