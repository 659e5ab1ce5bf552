import {editableAmount} from './amounts';
import type {Fee, FeeInput} from './api/fees';

export const FEE_STATUSES = ['paid', 'pending', 'overdue'] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

export const FEE_NOTE = {min: 0, max: 200};

/** The API's `name` on the fee of someone who has deleted their account. */
export const NO_LONGER_NAMED = 'Deleted account';

/** A pending fee becomes overdue once its month has ended. */
export function feeStatusIn(
  {status, period}: {status: FeeStatus; period: string},
  thisMonth: string,
): FeeStatus {
  return status === 'pending' && period < thisMonth ? 'overdue' : status;
}

/** A fee as a form shows it. */
export function inputOfFee({
  amountMinor,
  currency,
  period,
  status,
  note,
}: Fee): Required<FeeInput> {
  return {
    amount: editableAmount(amountMinor, currency),
    currency,
    period,
    status,
    note,
  };
}
