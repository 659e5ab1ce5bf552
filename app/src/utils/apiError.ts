import type {Problem} from '@group-fitness/domain/messages/problems';
import {getI18n} from 'react-i18next';
import type errors from '../assets/locales/en/errors';

/** The server's codes, and the few that arise on the phone. */
export type FailureCode = keyof typeof errors;

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** What is wrong with each field, for `invalid_input`. */
    readonly problems: Record<string, Problem> = {},
  ) {
    super(code);
    this.name = 'ApiError';
  }
}

export function codeOf(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'unexpected';
}

/** Whether the same request may well succeed in a moment. */
export function isTemporary(code: FailureCode): boolean {
  return ['offline', 'unavailable', 'internal_error'].includes(code);
}

/** Whether the thing asked for is gone, or no longer this person's to see. */
export function isWithdrawn(code: FailureCode): boolean {
  return ['not_found', 'permission_denied', 'plan_required'].includes(code);
}

export function codeText(code: FailureCode): string {
  // A newer server may send a code that this build has no words for.
  return getI18n().t([code, 'unexpected'], {ns: 'errors'});
}

export function problemWords({code, values}: Problem): string {
  // Which blanks there are depends on the code.
  const translate = getI18n().t as (keys: string[], options: object) => string;
  return translate([code, 'invalid'], {ns: 'problems', replace: values});
}

export function errorText(error: unknown): string {
  return codeText(codeOf(error));
}
