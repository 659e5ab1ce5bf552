import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import {orNotFound} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {runMornings} from './automations/job';
import {readFeed} from './feed';
import {listMessages, listRequests} from './messages/lists';
import {answerRequest, send, sendToMember} from './messages/send';
import {deletePoll, startPoll, vote} from './polls/polls';
import {findPolls, listPolls, withResults} from './polls/views';
import {countReferrals} from './referrals';
import {findStudentOfMonth, nameStudentOfMonth} from './studentOfMonth';

export function communityFeature({read, write}: Services): ServerFeature {
  const handlers: HandlersOf<'community'> = {
    'GET /me/feed': ({caller, query, now}) =>
      readFeed(read, caller.id, query, now),
    'GET /tribes/:id/polls': ({tribe, caller, query}) =>
      listPolls(read, tribe.id, caller.id, query),
    'POST /tribes/:id/polls': {
      first: (tx, call) => startPoll(tx, call, call.id, call.body),
      again: 'sameAnswer',
    },
    'GET /polls/:id': async ({params, member, now}) =>
      withResults(
        orNotFound((await findPolls(read, [params.id], member.userId))[0]),
        member,
        now,
      ),
    'PUT /polls/:id/vote': ({params, caller, body}) =>
      write(tx => vote(tx, params.id, caller.id, body.optionIndex)),
    'DELETE /polls/:id': ({tribe, params}) =>
      write(tx => deletePoll(tx, tribe.id, params.id)),
    'GET /me/messages': ({caller, query}) =>
      listMessages(read, caller.id, query),
    'GET /tribes/:id/requests': ({caller, tribe, query}) =>
      listRequests(read, caller.id, tribe.id, query),
    'POST /tribes/:id/requests': {
      first: (tx, call) => send(tx, call),
      again: 'sameAnswer',
    },
    'POST /messages/:id/answer': {
      first: (tx, call) => answerRequest(tx, call, call.params.id),
      again: 'sameAnswer',
    },
    'POST /memberships/:id/messages': {
      first: (tx, call) => sendToMember(tx, call, call.params.id),
      again: 'sameAnswer',
    },
    'PUT /memberships/:id/student-of-the-month': ({tribe, params}) =>
      write(tx => nameStudentOfMonth(tx, tribe, params.id)),
    'GET /tribes/:id/student-of-the-month': async ({tribe, now}) => ({
      name: (await findStudentOfMonth(read, tribe, now))?.name ?? null,
    }),
    'GET /tribes/:id/referrals': ({tribe}) => countReferrals(read, tribe.id),
  };
  return {handlers, jobs: {runMornings}};
}
