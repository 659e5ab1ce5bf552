import type {LiveEvent} from '@group-fitness/domain/api/live';
import {
  hasAuthority,
  type Rights,
  type Role,
} from '@group-fitness/domain/permissions';
import {readsOf, type Topic} from '@group-fitness/domain/topics';

/** An event as it is sent. One that is still unsent gives way to the next with its key. */
export interface Letter {
  key: string;
  text: string;
  /** Commits can be announced out of order. */
  revision: number;
}

export function keepLatest<Kept extends Letter>(
  letters: Map<string, Kept>,
  letter: Kept,
): void {
  if ((letters.get(letter.key)?.revision ?? 0) > letter.revision) return;
  letters.delete(letter.key);
  letters.set(letter.key, letter);
}

export function letterOf(event: LiveEvent): Letter {
  const text = JSON.stringify(event);
  return 'classId' in event
    ? {key: event.type + event.classId, text, revision: event.revision}
    : {key: text, text, revision: 0};
}

/** Gives each watcher the `stale` event for these topics, or nothing if none of their reads changed. */
export function staleLetters(
  topics: Topic[],
): (rights?: Rights) => Letter | undefined {
  const letterFor = (rights?: Rights): Letter | undefined => {
    const routes = readsOf(topics, watcher =>
      watcher === 'person'
        ? !rights
        : !!rights && hasAuthority(rights, watcher),
    );
    return routes.length > 0 ? letterOf({type: 'stale', routes}) : undefined;
  };
  // Only co-instructors differ from each other.
  const byRole = new Map<Role | undefined, Letter | undefined>();
  return rights => {
    const role = rights?.role;
    if (role === 'coinstructor') return letterFor(rights);
    if (!byRole.has(role)) byRole.set(role, letterFor(rights));
    return byRole.get(role);
  };
}
