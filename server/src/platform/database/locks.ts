// SQLite has no FOR UPDATE, so a row is locked by updating it. Lock in the order tribe, class, person.
import type {Selectable} from 'kysely';
import {orNotFound} from '../refusal';
import {statement, type Slots} from './statement';
import type {Tables} from './tables/all';
import type {Transaction} from './transaction';

export type TribeRow = Selectable<Tables['tribes']>;
export type ClassRow = Selectable<Tables['classes']>;
export type UserRow = Selectable<Tables['users']>;

const touchTribe = statement((db, {id}: Slots<{id: string}>) =>
  db
    .updateTable('tribes')
    .set(eb => ({name: eb.ref('name')}))
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll(),
);

const reviseClass = statement((db, {id}: Slots<{id: string}>) =>
  db
    .updateTable('classes')
    .set(eb => ({revision: eb('revision', '+', 1)}))
    .where('id', '=', id)
    .returningAll(),
);

const touchUser = statement((db, {id}: Slots<{id: string}>) =>
  db
    .updateTable('users')
    .set(eb => ({name: eb.ref('name')}))
    .where('id', '=', id)
    .returningAll(),
);

export async function lockTribe(
  tx: Transaction,
  id: string,
): Promise<TribeRow> {
  return orNotFound((await touchTribe(tx, {id}))[0]);
}

/** To lock several, lock their tribe first. */
export async function lockClass(
  tx: Transaction,
  id: string,
): Promise<ClassRow> {
  return orNotFound((await reviseClass(tx, {id}))[0]);
}

export async function lockUser(tx: Transaction, id: string): Promise<UserRow> {
  return orNotFound((await touchUser(tx, {id}))[0]);
}

/** The lock of `lockUser` without its write. SQLite needs none, as it has one writer at a time. */
export const holdUser = statement((db, {id}: Slots<{id: string}>, engine) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .$if(engine === 'postgres', query => query.forNoKeyUpdate()),
);
