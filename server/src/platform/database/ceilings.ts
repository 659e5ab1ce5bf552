import {CEILINGS, type Ceiling} from '@group-fitness/domain/ceilings';
import {sql, type SelectQueryBuilder} from 'kysely';
import {Refusal} from '../refusal';
import type {Tables} from './tables/all';

export function refuseOver(ceiling: Ceiling, count: number): void {
  if (count > CEILINGS[ceiling]) throw new Refusal(`too_many_${ceiling}`);
}

/** Refuses unless `adding` more fit beside these rows. Without a lock, calls at the same moment can pass it by a few. */
export async function requireRoom<Table extends keyof Tables>(
  ceiling: Ceiling,
  rows: SelectQueryBuilder<Tables, Table, object>,
  adding = 1,
): Promise<void> {
  const {count} = await rows
    .select(sql<number>`count(*)`.as('count'))
    .$castTo<{count: number}>()
    .executeTakeFirstOrThrow();
  refuseOver(ceiling, count + adding);
}
