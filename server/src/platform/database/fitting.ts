import type {Simplify, RawBuilder, SelectQueryBuilder} from 'kysely';

const PAGE_CHARACTERS = 500_000;

/**
 * Runs a query for a page whose rows can be large. It ends early once their
 * `size` adds up to a full reply, and gives the limit to pass to `pageOf`.
 */
export async function readFitting<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  size: RawBuilder<number | null>,
  wanted: number,
): Promise<{rows: Simplify<Row>[]; limit: number}> {
  const sizes = await query
    .clearSelect()
    .select(size.as('size'))
    .$castTo<{size: number | null}>()
    .execute();
  let total = 0;
  const last = sizes.findIndex(
    row => (total += row.size ?? 0) >= PAGE_CHARACTERS,
  );
  const limit = last < 0 ? wanted : Math.min(wanted, last + 1);
  const rows = sizes.length > 0 ? await query.limit(limit + 1).execute() : [];
  return {rows, limit};
}
