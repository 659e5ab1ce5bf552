import {
  ERRORS,
  type ErrorBody,
  type ErrorCode,
} from '@group-fitness/domain/messages/all';

/** An answer of "no" that the caller can act on. Throwing it rolls the transaction back. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code].message,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
    this.status = ERRORS[code].status;
  }

  toBody(): ErrorBody {
    return {code: this.code, message: this.message, fields: this.fields};
  }
}

export function invalidInput(fields: Record<string, string>): Refusal {
  const problems = Object.entries(fields).map(
    ([field, problem]) => `${field}: ${problem}`,
  );
  return new Refusal('invalid_input', problems.join('; '), fields);
}

export function orNotFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
