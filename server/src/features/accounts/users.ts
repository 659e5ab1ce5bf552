import {randomUUID} from 'node:crypto';
import type {Newcomer} from '@group-fitness/domain/api/accounts';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {problem} from '@group-fitness/domain/messages/problems';
import {searchKey} from '@group-fitness/domain/search';
import {localDate} from '@group-fitness/domain/time';
import type {Caller} from '../../platform/access/caller';
import {lockUser} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {toFlag} from '../../platform/database/values';
import {invalidInput, Refusal} from '../../platform/refusal';
import {greetLatecomers, withdrawGreetings} from '../greetings/birthdays';
import {changeGoal, startGoal} from '../progress/goals';
import {announceName, tribesKnowing} from '../roster/names';

function refuseFutureBirthday(
  birthday: string | null | undefined,
  now: number,
  zone: string,
): void {
  if (birthday && birthday > localDate(now, zone))
    throw invalidInput({birthday: problem('inFuture')});
}

export async function createUser(
  tx: Transaction,
  {name, birthday, timezone, weeklyGoal}: Newcomer,
  {email, passwordHash}: {email: string; passwordHash: string | null},
): Promise<string> {
  refuseFutureBirthday(birthday, tx.now, timezone);
  const id = randomUUID();
  const created = await tx.db
    .insertInto('users')
    .values({
      id,
      email,
      passwordHash,
      name,
      searchName: searchKey(name),
      birthday,
      weeklyGoal,
      signUpZone: timezone,
      createdAt: tx.now,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new Refusal('email_taken');
  await startGoal(tx, id, weeklyGoal);
  return id;
}

export async function updateUser(
  tx: Transaction,
  caller: Caller,
  changes: OutputOf<'PATCH /me', 'body'>,
): Promise<void> {
  const {name, birthday, weeklyGoal, prefersNoPhotos, celebrated} = changes;
  if (Object.keys(changes).length === 0) return;
  refuseFutureBirthday(birthday, tx.now, caller.homeZone);
  const before = await lockUser(tx, caller.id);
  await tx.db
    .updateTable('users')
    .set({
      name,
      searchName: name && searchKey(name),
      birthday,
      weeklyGoal,
      prefersNoPhotos:
        prefersNoPhotos === undefined ? undefined : toFlag(prefersNoPhotos),
      celebrated: celebrated === undefined ? undefined : toFlag(celebrated),
    })
    .where('id', '=', caller.id)
    .execute();
  if (weeklyGoal !== undefined) await changeGoal(tx, caller, weeklyGoal);
  tx.changed('account', {userIds: [caller.id]});
  if (name !== undefined && name !== before.name)
    await announceName(tx, caller.id);
  if (
    birthday !== undefined &&
    birthday?.slice(5) !== before.birthday?.slice(5)
  )
    await withdrawGreetings(tx, caller.id);
  if (birthday || celebrated) await greetLatecomers(tx, [caller.id]);
  if (prefersNoPhotos === undefined && celebrated === undefined) return;
  for (const tribeId of await tribesKnowing(tx, caller.id)) {
    if (prefersNoPhotos !== undefined) tx.changed('photoWishes', {tribeId});
    if (celebrated !== undefined) tx.changed('feed', {tribeId});
  }
}
