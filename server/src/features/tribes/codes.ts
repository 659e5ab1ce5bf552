import {randomInt} from 'node:crypto';
import {CODE_ALPHABET, CODE_LENGTH} from '@group-fitness/domain/codes';
import type {Reader} from '../../platform/database/queryRunner';

export interface Invitation {
  tribeId: string;
  /** Set when it is a co-instructor's code. */
  staffInviteId: string | null;
}

export async function findInvitation(
  {db}: Reader,
  code: string,
  now: number,
): Promise<Invitation | undefined> {
  if (![...code].every(character => CODE_ALPHABET.includes(character)))
    return undefined;
  const tribe = await db
    .selectFrom('tribes')
    .select('id')
    .where('inviteCode', '=', code)
    .executeTakeFirst();
  if (tribe) return {tribeId: tribe.id, staffInviteId: null};
  return db
    .selectFrom('staffInvites')
    .select(['tribeId', 'id as staffInviteId'])
    .where('code', '=', code)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Students' and co-instructors' codes are typed into the same field, so neither may repeat the other. */
export async function unusedCode(read: Reader): Promise<string> {
  const code = Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  return (await findInvitation(read, code, 0)) ? unusedCode(read) : code;
}
