import {
  DATABASE_DAMAGED,
  DISK_FULL,
} from '@group-fitness/domain/messages/general';
import {Refusal} from './refusal';

/** A full disk, a quota or a size limit, as Node, SQLite and PostgreSQL each report it. */
const CANNOT_STORE = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_(FULL|IOERR)\w*|53100)$/;
/** The network's errors, PostgreSQL's on starting, stopping, taking too long or being full, and SQLite's on being held by another process. */
const CANNOT_REACH =
  /^(ECONN(REFUSED|RESET)|E(HOST|NET)UNREACH|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|08\d{3}|25P03|53300|57014|57P0[1-3]|SQLITE_BUSY)$/;
/** pg gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|Query read timeout)/;

export const isDamage = (code = ''): boolean =>
  /^SQLITE_(CORRUPT|NOTADB)/.test(code);
/** A row that the write refers to was deleted after the guard had looked. A second try gets the true answer. */
const OVERTAKEN = /^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)$/;

/** The answer to a failure that is no fault of the code. */
export function outageOf({
  code = '',
  message,
}: NodeJS.ErrnoException): Refusal | undefined {
  if (CANNOT_STORE.test(code)) return new Refusal('unavailable', DISK_FULL);
  if (isDamage(code)) return new Refusal('unavailable', DATABASE_DAMAGED);
  if (
    CANNOT_REACH.test(code) ||
    OVERTAKEN.test(code) ||
    LOST_CONNECTION.test(message)
  )
    return new Refusal('unavailable');
  return undefined;
}

/** For a write that a read can do without. */
export function unlessOutage(error: Error): void {
  if (!outageOf(error)) throw error;
}
