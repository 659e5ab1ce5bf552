import {randomUUID} from 'node:crypto';
import type {Insertable} from 'kysely';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {inBatches} from '../../platform/database/values';

export type NewPost = Omit<Insertable<Tables['posts']>, 'id'>;

/** Skips any occasion that its tribe has marked already, and gives how many were new. */
export async function addPosts(
  tx: Transaction,
  posts: NewPost[],
): Promise<number> {
  let count = 0;
  for (const batch of inBatches(posts)) {
    const added = await tx.db
      .insertInto('posts')
      .values(batch.map(post => ({id: randomUUID(), ...post})))
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .execute();
    count += added.length;
  }
  return count;
}
