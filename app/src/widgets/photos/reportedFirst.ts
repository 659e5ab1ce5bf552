/** Brings what waits for a decision to the top, and otherwise keeps the order. */
export function reportedFirst<Item>(
  items: Item[],
  isReported: (item: Item) => boolean,
): Item[] {
  return [
    ...items.filter(isReported),
    ...items.filter(item => !isReported(item)),
  ];
}
