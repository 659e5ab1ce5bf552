import type {Overview} from '@group-fitness/domain/api/overview';
import type {InputOf} from '@group-fitness/domain/api/routes';
import type {Reply} from './http';
import {read, type Read} from './reads';
import {request} from './request';

export function createTribe(
  id: string,
  body: InputOf<'POST /tribes', 'body'>,
): Promise<Reply<'POST /tribes'>> {
  return request('POST /tribes', {id, body});
}

export function changeTribe(
  id: string,
  body: InputOf<'PATCH /tribes/:id', 'body'>,
): Promise<void> {
  return request('PATCH /tribes/:id', {params: {id}, body});
}

export function joinTribe(
  id: string,
  body: InputOf<'POST /tribes/join', 'body'>,
): Promise<Reply<'POST /tribes/join'>> {
  return request('POST /tribes/join', {id, body});
}

/** Leaves a tribe, withdraws an application or removes a member. */
export function endMembership(id: string): Promise<void> {
  return request('DELETE /memberships/:id', {params: {id}});
}

export function overviewQuery(id: string): Read<Overview> {
  return read('GET /tribes/:id/overview', {params: {id}});
}
