// Both databases hold only text and integers. These convert at the edge.
import {
  permissionsWhere,
  PERMISSIONS,
  type Permissions,
} from '@group-fitness/domain/permissions';
import {toIso} from '@group-fitness/domain/time';

export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export function toIsoOrNull(instant: number | null): string | null {
  return instant === null ? null : toIso(instant);
}

/** The granted flags' names, separated by spaces. */
export function packPermissions(permissions: Permissions): string {
  return PERMISSIONS.filter(flag => permissions[flag]).join(' ');
}

export function unpackPermissions(packed: string): Permissions {
  return permissionsWhere(flag => packed.includes(flag));
}

const ROWS_PER_INSERT = 500;

/** By default, splits rows so that no insert passes either database's limit on parameters. */
export function* inBatches<Row>(
  rows: Row[],
  size = ROWS_PER_INSERT,
): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size)
    yield rows.slice(start, start + size);
}
