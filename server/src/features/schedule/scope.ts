// Which classes a change reaches.

import type {SeriesScope} from '@group-fitness/domain/api/schedule';
import type {Selectable} from 'kysely';
import {lockClass, type ClassRow} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound} from '../../platform/refusal';

export type SeriesRow = Selectable<Tables['classSeries']>;

export interface Scope {
  chosen: ClassRow;
  /** The rule, if the change reaches the classes after this one. */
  series: SeriesRow | undefined;
  /** Earliest week first, with the cancelled ones. */
  following: ClassRow[];
}

export async function readScope(
  {db}: Reader,
  classId: string,
  scope: SeriesScope,
): Promise<Scope> {
  const chosen = orNotFound(
    await db
      .selectFrom('classes')
      .selectAll()
      .where('id', '=', classId)
      .executeTakeFirst(),
  );
  const {seriesId, occurrence} = chosen;
  if (scope === 'this' || seriesId === null)
    return {chosen, series: undefined, following: []};
  return {
    chosen,
    series: await db
      .selectFrom('classSeries')
      .selectAll()
      .where('id', '=', seriesId)
      .executeTakeFirst(),
    following: await db
      .selectFrom('classes')
      .selectAll()
      .where('seriesId', '=', seriesId)
      .where('occurrence', '>', occurrence)
      .orderBy('occurrence')
      .execute(),
  };
}

/** Call with the tribe locked. */
export async function lockScope(
  tx: Transaction,
  classId: string,
  scope: SeriesScope,
): Promise<Scope> {
  const {seriesId, occurrence} = await lockClass(tx, classId);
  if (scope === 'following' && seriesId !== null)
    await tx.db
      .updateTable('classes')
      .set(eb => ({revision: eb('revision', '+', 1)}))
      .where('seriesId', '=', seriesId)
      .where('occurrence', '>', occurrence)
      .execute();
  return readScope(tx, classId, scope);
}
