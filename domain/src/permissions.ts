export const PERMISSIONS = [
  'attendance',
  'fees',
  'members',
  'community',
  'schedule',
] as const;
export type Permission = (typeof PERMISSIONS)[number];
export type Permissions = Record<Permission, boolean>;

export const ROLES = ['student', 'coinstructor', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBERSHIP_STATUSES = [
  'pending',
  'active',
  'rejected',
  'left',
] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

/** What a route, tab or event asks of an active member. */
export type Authority = 'member' | 'staff' | Permission | 'owner';

export interface Rights {
  role: Role;
  permissions: Permissions;
}

export function permissionsWhere(
  granted: (permission: Permission) => boolean,
): Permissions {
  return Object.fromEntries(
    PERMISSIONS.map(flag => [flag, granted(flag)]),
  ) as Permissions;
}

export function hasAuthority(
  {role, permissions}: Rights,
  needed: Authority,
): boolean {
  if (needed === 'member' || role === 'owner') return true;
  if (needed === 'owner' || role === 'student') return false;
  return needed === 'staff' || permissions[needed];
}
