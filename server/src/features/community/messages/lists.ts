import type {MemberRequest, Message} from '@group-fitness/domain/api/community';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {toIso} from '@group-fitness/domain/time';
import {expressionBuilder, sql, type Expression, type SqlBool} from 'kysely';
import {readFitting} from '../../../platform/database/fitting';
import {inPage} from '../../../platform/database/inPage';
import {
  numberCursor,
  pageOf,
  type Page,
} from '../../../platform/database/paging';
import type {Reader} from '../../../platform/database/queryRunner';
import type {Tables} from '../../../platform/database/tables/all';
import {blockedBy} from '../../moderation/blocks';

const eb = expressionBuilder<Tables, 'messages'>();

/** A message is sent with the request that it answers, and a request with its answers. */
const THREAD_SIZE = sql<number>`length(messages.body) + coalesce(length(requests.body), 0) + (
  select coalesce(sum(length(answers.body)), 0) from messages as answers where answers."requestId" = messages.id
)`;

const isInTribe = (person: string | Expression<string>): Expression<SqlBool> =>
  eb.exists(
    eb
      .selectFrom('memberships')
      .select('memberships.id')
      .whereRef('memberships.tribeId', '=', 'messages.tribeId')
      .where('userId', '=', person)
      .where('status', '=', 'active'),
  );

/** A person's own messages, or with `requestsOf` the requests to that tribe's staff. */
const messagesFor = ({db}: Reader, userId: string, requestsOf?: string) =>
  db
    .selectFrom('messages')
    .where(
      requestsOf
        ? eb('messages.tribeId', '=', requestsOf).and(
            'messages.toUserId',
            'is',
            null,
          )
        : eb('messages.fromUserId', '=', userId).or(
            'messages.toUserId',
            '=',
            userId,
          ),
    )
    .where(isInTribe(userId))
    // Someone who has left cannot be answered.
    .$if(requestsOf !== undefined, query =>
      query.where(isInTribe(eb.ref('messages.fromUserId'))),
    )
    .where('messages.fromUserId', 'not in', blockedBy(db, userId));

export async function countOpenRequests(
  read: Reader,
  userId: string,
  tribeId: string,
): Promise<number> {
  const {count} = await messagesFor(read, userId, tribeId)
    .select(eb.fn.countAll<number>().as('count'))
    .where('answered', '=', 0)
    .executeTakeFirstOrThrow();
  return count;
}

export async function listMessages(
  read: Reader,
  userId: string,
  page: OutputOf<'GET /me/messages', 'query'>,
  requestsOf?: string,
): Promise<Page<Message>> {
  const messages = messagesFor(read, userId, requestsOf)
    .innerJoin('users as senders', 'senders.id', 'messages.fromUserId')
    .leftJoin('users as recipients', 'recipients.id', 'messages.toUserId')
    .leftJoin('messages as requests', join =>
      join
        .onRef('requests.id', '=', 'messages.requestId')
        .on('requests.fromUserId', 'not in', blockedBy(read.db, userId)),
    )
    .select([
      'messages.id',
      'messages.tribeId',
      'messages.fromUserId',
      'messages.body',
      'messages.sentAt',
      'messages.answered',
      'senders.name as fromName',
      'recipients.name as toName',
      'requests.body as inAnswerTo',
    ])
    .$call(
      inPage(
        numberCursor(page.cursor),
        page.limit,
        ['messages.sentAt', 'messages.id'],
        'desc',
      ),
    );
  const {rows, limit} = await readFitting(messages, THREAD_SIZE, page.limit);
  return pageOf(
    rows,
    limit,
    row => [row.sentAt, row.id],
    ({answered, sentAt, ...row}): Message => {
      const status = answered ? 'answered' : 'open';
      return {
        ...row,
        sentAt: toIso(sentAt),
        status: row.toName === null ? status : null,
      };
    },
  );
}

export async function listRequests(
  read: Reader,
  userId: string,
  tribeId: string,
  query: OutputOf<'GET /tribes/:id/requests', 'query'>,
): Promise<Page<MemberRequest> & {openCount: number}> {
  const {items, nextCursor} = await listMessages(read, userId, query, tribeId);
  const openCount = await countOpenRequests(read, userId, tribeId);
  if (items.length === 0) return {items: [], nextCursor, openCount};
  const answers = await read.db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'fromUserId')
    .select(['messages.id', 'requestId', 'name as fromName', 'body', 'sentAt'])
    .where(
      'requestId',
      'in',
      items.map(({id}) => id),
    )
    .where('fromUserId', 'not in', blockedBy(read.db, userId))
    .orderBy('sentAt')
    .orderBy('messages.id')
    .execute();
  return {
    items: items.map(request => ({
      ...request,
      answers: answers
        .filter(({requestId}) => requestId === request.id)
        .map(answer => ({...answer, sentAt: toIso(answer.sentAt)})),
    })),
    nextCursor,
    openCount,
  };
}
