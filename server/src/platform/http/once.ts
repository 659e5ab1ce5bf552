import {randomUUID} from 'node:crypto';
import type {Route} from '@group-fitness/domain/api/routes';
import {problem} from '@group-fitness/domain/messages/problems';
import {REPEAT_HEADER} from '@group-fitness/domain/protocol';
import {DAY} from '@group-fitness/domain/time';
import type {FastifyReply} from 'fastify';
import type {Caller} from '../access/caller';
import type {Database} from '../database/database';
import {pick, statement, type Slots} from '../database/statement';
import type {Tables} from '../database/tables/all';
import {forgetting} from '../forget';
import {invalidInput, type Refusal} from '../refusal';
import {digest} from '../tokens';
import type {OnceHandler} from './handler';

// A write that carries an `id` is done once, however often it arrives.
/** Far longer than a form stays open. */
const REMEMBERED_FOR = 30 * DAY;

type DoneWrite = Tables['doneWrites'];
type Attempt = Omit<DoneWrite, 'answer' | 'doneAt'>;

const findDone = statement((db, {id}: Slots<{id: string}>) =>
  db.selectFrom('doneWrites').selectAll().where('id', '=', id),
);

// A twin that arrives meanwhile waits here for this transaction to end.
const claim = statement((db, row: Slots<Attempt & {doneAt: number}>) =>
  db
    .insertInto('doneWrites')
    .values(pick(row, ['id', 'userId', 'request', 'bodyHash', 'doneAt']))
    .onConflict(conflict => conflict.doNothing())
    .returning('id'),
);

const keepAnswer = statement(
  (db, {id, answer}: Slots<{id: string; answer: string}>) =>
    db.updateTable('doneWrites').set({answer}).where('id', '=', id),
);

const idTaken = (): Refusal => invalidInput({id: problem('idTaken')});

/** A row that was made without an `id`, or long ago, can have this one as its own. */
function refuseTakenKey(error: {code?: string; constraint?: string}): never {
  const isTaken =
    error.code === 'SQLITE_CONSTRAINT_PRIMARYKEY' ||
    (error.code === '23505' && error.constraint?.endsWith('_pkey'));
  throw isTaken ? idTaken() : (error as Error);
}

interface AnyCall {
  caller: Caller;
  params: object;
  body: unknown;
  reply: FastifyReply;
}

export type AnyOnceHandler = OnceHandler<AnyCall & {id: string}, unknown>;

export async function doOnce(
  {read, write}: Database,
  route: Route,
  {before, first, again}: AnyOnceHandler,
  admitted: AnyCall,
  givenId: string | undefined,
): Promise<unknown> {
  const call = {...admitted, id: givenId ?? randomUUID()};
  if (givenId === undefined) {
    await before?.(call);
    return write(tx => first(tx, call));
  }

  const {id, caller, params, body, reply} = call;
  const attempt = {
    id,
    userId: caller.id,
    request: [route, ...Object.values(params as Record<string, string>)].join(
      ' ',
    ),
    bodyHash: digest(JSON.stringify(body ?? {})),
  };

  function repeat(done: DoneWrite | undefined): unknown {
    if (done?.userId !== attempt.userId || done.request !== attempt.request)
      throw idTaken();
    if (reply.statusCode === 201) reply.code(200);
    reply.header(
      REPEAT_HEADER,
      done.bodyHash === attempt.bodyHash ? 'same' : 'changed',
    );
    if (again !== 'sameAnswer') return again(call);
    return done.answer === null ? undefined : JSON.parse(done.answer);
  }

  if (before) {
    const isDone = async (): Promise<boolean> =>
      (await findDone(read, {id})).length > 0;
    // A twin may use up what is checked, such as a single-use code, in between.
    if (!(await isDone()))
      await before(call).catch(async (error: Error) => {
        if (!(await isDone())) throw error;
      });
  }
  const fresh = await write(async tx => {
    if ((await claim(tx, {...attempt, doneAt: tx.now})).length === 0)
      return null;
    const answer = await first(tx, call);
    if (again === 'sameAnswer' && answer !== undefined)
      tx.sendAlong(keepAnswer.step({id, answer: JSON.stringify(answer)}));
    return {answer};
  }).catch(refuseTakenKey);
  return fresh ? fresh.answer : repeat((await findDone(read, {id}))[0]);
}

export const forgetDoneWrites = forgetting('doneWrites', {
  key: 'id',
  from: 'doneAt',
  keptFor: REMEMBERED_FOR,
});
