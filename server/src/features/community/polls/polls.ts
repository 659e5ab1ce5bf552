import {randomUUID} from 'node:crypto';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {
  canClosePollAt,
  isPollOpen,
  LONGEST_POLL_DAYS,
} from '@group-fitness/domain/community';
import {instantOf} from '@group-fitness/domain/time';
import type {TribeCaller} from '../../../platform/access/guard';
import type {Transaction} from '../../../platform/database/database';
import {invalidInput, orNotFound, Refusal} from '../../../platform/refusal';
import {addPosts} from '../../feed/posts';
import {notify} from '../../notices/notify';
import {membersWith} from '../../roster/active';

const POLL_READS = ['GET /me/feed', 'GET /tribes/:id/polls'] as const;

export async function startPoll(
  tx: Transaction,
  {tribe, caller}: TribeCaller,
  {question, options, localClose}: OutputOf<'POST /tribes/:id/polls', 'body'>,
): Promise<{id: string}> {
  const closesAt = instantOf(localClose, tribe.timezone);
  if (!canClosePollAt(closesAt, tx.now))
    throw invalidInput({
      localClose: `Must be within the next ${LONGEST_POLL_DAYS} days`,
    });
  const id = randomUUID();
  const tribeId = tribe.id;
  await tx.db
    .insertInto('polls')
    .values({id, tribeId, question, options: JSON.stringify(options), closesAt})
    .execute();
  await addPosts(tx, [{tribeId, shownAt: tx.now, occasion: id, pollId: id}]);
  const members = await membersWith(tx, tribeId, 'member');
  await notify(
    tx,
    {userIds: members.filter(userId => userId !== caller.id), tribeId},
    'poll_started',
    {tribe: tribe.name, question},
  );
  tx.markStale({tribeId}, ...POLL_READS);
  return {id};
}

export async function vote(
  tx: Transaction,
  pollId: string,
  userId: string,
  optionIndex: number,
): Promise<void> {
  const {tribeId, options, closesAt} = orNotFound(
    await tx.db
      .selectFrom('polls')
      .selectAll()
      .where('id', '=', pollId)
      .executeTakeFirst(),
  );
  if (!isPollOpen(closesAt, tx.now)) throw new Refusal('poll_closed');
  if (optionIndex >= (JSON.parse(options) as string[]).length)
    throw invalidInput({optionIndex: "Must be one of the poll's options"});
  await tx.db
    .insertInto('votes')
    .values({pollId, userId, optionIndex})
    .onConflict(conflict =>
      conflict.columns(['pollId', 'userId']).doUpdateSet({optionIndex}),
    )
    .execute();
  // Staff only, so that one vote does not make a whole tribe read its feed again.
  tx.markStale({tribeId, needs: 'community'}, ...POLL_READS);
}

export async function deletePoll(
  tx: Transaction,
  tribeId: string,
  id: string,
): Promise<void> {
  await tx.db.deleteFrom('polls').where('id', '=', id).execute();
  tx.markStale({tribeId}, ...POLL_READS);
}
