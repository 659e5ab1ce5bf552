import type {LiveEvent} from '@group-fitness/domain/api/live';
import {
  hasAuthority,
  type Rights,
  type Role,
} from '@group-fitness/domain/permissions';
import {readsOf, type Topic} from '@group-fitness/domain/topics';

/** Gives each watcher the `stale` event for these topics, or nothing if none of their reads changed. */
export function staleTexts(
  topics: Topic[],
): (rights?: Rights) => string | undefined {
  const textFor = (rights?: Rights): string | undefined => {
    const routes = readsOf(topics, watcher =>
      watcher === 'person'
        ? !rights
        : !!rights && hasAuthority(rights, watcher),
    );
    const event: LiveEvent = {type: 'stale', routes};
    return routes.length > 0 ? JSON.stringify(event) : undefined;
  };
  // Only co-instructors differ from each other.
  const byRole = new Map<Role | undefined, string | undefined>();
  return rights => {
    const role = rights?.role;
    if (role === 'coinstructor') return textFor(rights);
    if (!byRole.has(role)) byRole.set(role, textFor(rights));
    return byRole.get(role);
  };
}
