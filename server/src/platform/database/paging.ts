// Lists are paged by the last row's sort key and id, so a page costs the same at any depth.
import {problem} from '@group-fitness/domain/messages/problems';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {invalidInput} from '../refusal';
import type {OrSlot} from './statement';

export type Position<Key = number | string> = [key: Key, id: string];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Takes the rows of a query that asked for `limit + 1`. */
export function pageOf<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => Position,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor:
      last === undefined
        ? null
        : Buffer.from(positionOf(last).reverse().join(' ')).toString(
            'base64url',
          ),
  };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return {items, nextCursor: null};
}

function readCursor(cursor: string, shape: RegExp): Position<string> {
  const [, id, key] =
    shape.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (id === undefined || key === undefined)
    throw invalidInput({cursor: problem('cursor')});
  return [key, id];
}

export function numberCursor(
  cursor: string | undefined,
): Position<number> | undefined {
  if (cursor === undefined) return undefined;
  const [key, id] = readCursor(cursor, /^([\w-]+) (-?\d{1,15})$/);
  return [Number(key), id];
}

export function textCursor(
  cursor: string | undefined,
): Position<string> | undefined {
  return cursor === undefined
    ? undefined
    : readCursor(cursor, /^([\w-]+) (\P{Cc}*)$/u);
}

/** The rows after a position, in a list ordered by these two columns. */
export function past(
  position: [key: OrSlot<number | string>, id: OrSlot<string>] | undefined,
  [key, id]: [key: string, id: string],
  order: 'asc' | 'desc',
): RawBuilder<SqlBool> {
  if (!position) return sql`true`;
  return sql`(${sql.ref(key)}, ${sql.ref(id)}) ${sql.raw(order === 'asc' ? '>' : '<')} (${position[0]}, ${position[1]})`;
}
