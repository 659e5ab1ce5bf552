import type {Poll} from '@group-fitness/domain/api/community';
import type {InputOf} from '@group-fitness/domain/api/routes';
import type {Reply} from './http';
import {read, readPages, type PagedRead, type Read} from './reads';
import {request} from './request';

export const feedQuery = (tribeId?: string): PagedRead<Reply<'GET /me/feed'>> =>
  readPages('GET /me/feed', {query: {tribeId, limit: 20}, saved: true});
export const pollsQuery = (
  id: string,
): PagedRead<Reply<'GET /tribes/:id/polls'>> =>
  readPages('GET /tribes/:id/polls', {params: {id}});
export const messagesQuery = readPages('GET /me/messages', {saved: true});
export const requestsQuery = (
  id: string,
): PagedRead<Reply<'GET /tribes/:id/requests'>> =>
  readPages('GET /tribes/:id/requests', {params: {id}});
export const studentOfMonthQuery = (
  id: string,
): Read<Reply<'GET /tribes/:id/student-of-the-month'>> =>
  read('GET /tribes/:id/student-of-the-month', {params: {id}});
export const referralsQuery = (
  id: string,
): Read<Reply<'GET /tribes/:id/referrals'>> =>
  read('GET /tribes/:id/referrals', {params: {id}});

export const pollQuery = (id: string): Read<Poll> =>
  read('GET /polls/:id', {params: {id}});

export function startPoll(
  tribeId: string,
  id: string,
  body: InputOf<'POST /tribes/:id/polls', 'body'>,
): Promise<{id: string}> {
  return request('POST /tribes/:id/polls', {params: {id: tribeId}, id, body});
}

export function vote(id: string, optionIndex: number): Promise<void> {
  return request('PUT /polls/:id/vote', {params: {id}, body: {optionIndex}});
}

export function deletePoll(id: string): Promise<void> {
  return request('DELETE /polls/:id', {params: {id}});
}

const SENDING_ROUTES = {
  request: 'POST /tribes/:id/requests',
  answer: 'POST /messages/:id/answer',
  message: 'POST /memberships/:id/messages',
} as const;
export type MessageKind = keyof typeof SENDING_ROUTES;

/** `to` is the id of the tribe, the request or the membership, by kind. */
export function sendMessage(
  kind: MessageKind,
  to: string,
  id: string,
  body: string,
): Promise<{id: string}> {
  return request(SENDING_ROUTES[kind], {params: {id: to}, id, body: {body}});
}

export function nameStudentOfMonth(id: string): Promise<void> {
  return request('PUT /memberships/:id/student-of-the-month', {params: {id}});
}
