import type {Post} from '@group-fitness/domain/api/community';

/** The list draws whole cards, so none may grow without end. */
const MOST_IN_A_CARD = 6;

const isOneLine = ({celebration}: Post): boolean =>
  !!celebration && celebration.kind !== 'studentOfMonth';

/** Celebrations that follow one another share a card; any other post has its own. */
export function feedCards(posts: Post[]): [Post, ...Post[]][] {
  const cards: [Post, ...Post[]][] = [];
  for (const post of posts) {
    const last = cards.at(-1);
    if (
      last &&
      last.length < MOST_IN_A_CARD &&
      [last[0], post].every(isOneLine)
    )
      last.push(post);
    else cards.push([post]);
  }
  return cards;
}
