import type {Reader} from '../../platform/database/queryRunner';

export function countReferrals(
  {db}: Reader,
  tribeId: string,
): Promise<{joined: number; waiting: number}> {
  return db
    .selectFrom('memberships')
    .select(({fn}) => [
      fn.countAll<number>().filterWhere('status', '=', 'active').as('joined'),
      fn.countAll<number>().filterWhere('status', '=', 'pending').as('waiting'),
    ])
    .where('tribeId', '=', tribeId)
    .where('referredBy', 'is not', null)
    .executeTakeFirstOrThrow();
}
