import type {Poll} from '@group-fitness/domain/api/community';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {isPollOpen} from '@group-fitness/domain/community';
import {hasAuthority, type Rights} from '@group-fitness/domain/permissions';
import {toIso} from '@group-fitness/domain/time';
import {inPage} from '../../../platform/database/inPage';
import {
  numberCursor,
  pageOf,
  type Page,
} from '../../../platform/database/paging';
import type {Reader} from '../../../platform/database/queryRunner';
import type {Tables} from '../../../platform/database/tables/all';

async function tally(
  {db}: Reader,
  polls: Tables['polls'][],
  userId: string,
): Promise<Poll[]> {
  if (polls.length === 0) return [];
  const totals = await db
    .selectFrom('votes')
    .select(eb => [
      'pollId',
      'optionIndex',
      eb.fn.countAll<number>().as('count'),
      eb.fn.countAll<number>().filterWhere('userId', '=', userId).as('mine'),
    ])
    .where(
      'pollId',
      'in',
      polls.map(poll => poll.id),
    )
    .groupBy(['pollId', 'optionIndex'])
    .execute();
  return polls.map(({id, question, closesAt, ...poll}) => {
    const options = JSON.parse(poll.options) as string[];
    const cast = totals.filter(total => total.pollId === id);
    return {
      id,
      question,
      options,
      closesAt: toIso(closesAt),
      myVote: cast.find(total => total.mine > 0)?.optionIndex ?? null,
      votes: options.map(
        (_, index) =>
          cast.find(total => total.optionIndex === index)?.count ?? 0,
      ),
    };
  });
}

export async function findPolls(
  read: Reader,
  ids: string[],
  userId: string,
): Promise<Poll[]> {
  if (ids.length === 0) return [];
  const polls = await read.db
    .selectFrom('polls')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  return tally(read, polls, userId);
}

/** Holds the results back from someone whose vote they could still sway. */
export function withResults(poll: Poll, viewer: Rights, now: number): Poll {
  const undecided =
    poll.myVote === null && isPollOpen(Date.parse(poll.closesAt), now);
  return undecided && !hasAuthority(viewer, 'community')
    ? {...poll, votes: null}
    : poll;
}

export async function listPolls(
  read: Reader,
  tribeId: string,
  userId: string,
  {cursor, limit}: OutputOf<'GET /tribes/:id/polls', 'query'>,
): Promise<Page<Poll>> {
  const rows = await read.db
    .selectFrom('polls')
    .selectAll()
    .where('tribeId', '=', tribeId)
    .$call(inPage(numberCursor(cursor), limit, ['closesAt', 'id'], 'desc'))
    .execute();
  const page = pageOf(
    rows,
    limit,
    row => [row.closesAt, row.id],
    row => row,
  );
  return {...page, items: await tally(read, page.items, userId)};
}
