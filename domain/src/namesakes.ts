import {searchKey} from './search';

/** Tells a person from others of the same name. They find it in their own Profile. */
export function personTag(userId: string): string {
  return `#${userId.slice(0, 4).toUpperCase()}`;
}

/** By user id, the tag of each person who shares a name with another of these. */
export function namesakeTags(
  people: readonly {userId: string | null; name: string}[],
): Map<string | null, string> {
  const firstNamed = new Map<string, string>();
  const tags = new Map<string | null, string>();
  for (const {userId, name} of people) {
    if (userId === null) continue;
    const key = searchKey(name);
    const first = firstNamed.get(key) ?? userId;
    firstNamed.set(key, first);
    if (first !== userId)
      for (const id of [first, userId]) tags.set(id, personTag(id));
  }
  return tags;
}
