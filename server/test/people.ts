export const many = (count, make) =>
  Promise.all(Array.from({length: count}, () => make()));

/** The kinds of the notices that the person has not been shown yet. */
export const newNotices = async person =>
  (await person.post('/me/notices/deliver')).items.map(notice => notice.kind);

/** How often each outcome came, such as `{201: 1, '409 class_full': 19}`. */
export async function tally(outcomes) {
  const counts = {};
  for (const outcome of await Promise.all(outcomes))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** The items of every page of a list. `path` ends in a query. */
export async function allPages(person, path) {
  const pages = [await person.get(path)];
  while (pages.at(-1).nextCursor)
    pages.push(await person.get(`${path}&cursor=${pages.at(-1).nextCursor}`));
  return pages.map(page => page.items);
}
