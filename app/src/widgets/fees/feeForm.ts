import type {Fee, FeeInput} from '@group-fitness/domain/api/fees';
import {addMonths} from '@group-fitness/domain/dates';
import {
  decimalsOf,
  editableAmount,
  FEE_NOTE,
  parseAmount,
} from '@group-fitness/domain/fees';
import {object, string} from 'yup';
import {problemWords} from '../../utils/apiError';
import {choiceRule, textRule} from '../../utils/fieldRules';

const MONTHS_AHEAD = 12;
const MONTHS_BACK = 24;

export const feeSchema = object({
  membershipId: choiceRule(),
  amount: string().test((typed = '', {parent, createError}) => {
    const decimals = decimalsOf((parent as Partial<FeeInput>).currency ?? '');
    const amount = parseAmount(typed, decimals ?? 2);
    return (
      typeof amount === 'number' ||
      createError({message: problemWords({code: amount})})
    );
  }),
  currency: string().test(
    'known',
    () => problemWords({code: 'currency'}),
    (typed = '') => decimalsOf(typed) !== undefined,
  ),
  note: textRule(FEE_NOTE),
});

export function inputOf({
  amountMinor,
  currency,
  period,
  status,
  note,
}: Fee): FeeInput {
  return {
    amount: editableAmount(amountMinor, currency),
    currency,
    period,
    status,
    note,
  };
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
