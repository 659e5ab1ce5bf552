import {
  ERRORS,
  type ErrorBody,
  type ErrorCode,
} from '@group-fitness/domain/messages/all';
import {
  problemText,
  type Problem,
} from '@group-fitness/domain/messages/problems';

/** An answer of "no" that the caller can act on. Throwing it rolls the transaction back. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code].message,
    readonly problems?: Record<string, Problem>,
  ) {
    super(message);
    this.status = ERRORS[code].status;
  }

  toBody(): ErrorBody {
    const {code, message, problems} = this;
    return {code, message, fields: problems && inWords(problems), problems};
  }
}

function inWords(problems: Record<string, Problem>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(problems).map(([field, each]) => [field, problemText(each)]),
  );
}

export function invalidInput(problems: Record<string, Problem>): Refusal {
  const message = Object.entries(inWords(problems))
    .map(([field, words]) => `${field}: ${words}`)
    .join('; ');
  return new Refusal('invalid_input', message, problems);
}

export function orNotFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
