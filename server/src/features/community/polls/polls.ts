import type {OutputOf} from '@group-fitness/domain/api/routes';
import {
  canClosePollAt,
  isPollOpen,
  LONGEST_POLL_DAYS,
} from '@group-fitness/domain/community';
import {problem} from '@group-fitness/domain/messages/problems';
import {instantOf} from '@group-fitness/domain/time';
import type {TribeCaller} from '../../../platform/access/guard';
import {requireRoom} from '../../../platform/database/ceilings';
import type {Transaction} from '../../../platform/database/transaction';
import {invalidInput, orNotFound, Refusal} from '../../../platform/refusal';
import {addPosts} from '../../feed/posts';
import {notify, withdrawNotices} from '../../notices/notify';
import {membersWith} from '../../roster/active';

export async function startPoll(
  tx: Transaction,
  {tribe, caller}: TribeCaller,
  id: string,
  {question, options, localClose}: OutputOf<'POST /tribes/:id/polls', 'body'>,
): Promise<{id: string}> {
  const closesAt = instantOf(localClose, tribe.timezone);
  if (!canClosePollAt(closesAt, tx.now))
    throw invalidInput({
      localClose: problem('withinNextDays', {days: LONGEST_POLL_DAYS}),
    });

  const tribeId = tribe.id;
  await requireRoom(
    'polls',
    tx.db.selectFrom('polls').where('tribeId', '=', tribeId),
  );
  await tx.db
    .insertInto('polls')
    .values({id, tribeId, question, options: JSON.stringify(options), closesAt})
    .execute();
  await addPosts(tx, [{tribeId, shownAt: tx.now, occasion: id, pollId: id}]);
  const members = await membersWith(tx, tribeId, 'member');
  await notify(
    tx,
    {
      userIds: members.filter(userId => userId !== caller.id),
      tribeId,
      subject: id,
    },
    'poll_started',
    {question},
  );
  tx.changed('polls', {tribeId});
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
    throw invalidInput({optionIndex: problem('notAnOption')});
  await tx.db
    .insertInto('votes')
    .values({pollId, userId, optionIndex})
    .onConflict(conflict =>
      conflict.columns(['pollId', 'userId']).doUpdateSet({optionIndex}),
    )
    .execute();
  const voters = await tx.db
    .selectFrom('votes')
    .select('userId')
    .where('pollId', '=', pollId)
    .execute();
  tx.changed('votes', {tribeId, userIds: voters.map(voter => voter.userId)});
}

export async function deletePoll(
  tx: Transaction,
  tribeId: string,
  id: string,
): Promise<void> {
  await tx.db.deleteFrom('polls').where('id', '=', id).execute();
  await withdrawNotices(tx, {kind: 'poll_started', subject: id});
  tx.changed('polls', {tribeId});
}
