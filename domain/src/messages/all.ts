import {accounts} from './accounts';
import {billing} from './billing';
import {CEILING_ERRORS} from './ceilings';
import {classes} from './classes';
import {community} from './community';
import {general} from './general';
import {leaving} from './leaving';
import {photos} from './photos';
import type {Problem} from './problems';
import {tribes} from './tribes';

export const ERRORS = {
  ...general.errors,
  ...accounts.errors,
  ...tribes.errors,
  ...classes.errors,
  ...photos.errors,
  ...leaving.errors,
  ...billing.errors,
  ...community.errors,
  ...CEILING_ERRORS,
};

export const NOTICES = {
  ...general.notices,
  ...accounts.notices,
  ...tribes.notices,
  ...classes.notices,
  ...photos.notices,
  ...leaving.notices,
  ...billing.notices,
  ...community.notices,
};

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** What is wrong with each field, for `invalid_input`. */
  fields?: Record<string, string>;
  /** The same as codes, for a client that chooses its own words. */
  problems?: Record<string, Problem>;
}

export type NoticeKind = keyof typeof NOTICES;
export const NOTICE_KINDS = Object.keys(NOTICES) as NoticeKind[];
