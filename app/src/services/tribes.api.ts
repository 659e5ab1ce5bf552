import type {InputOf} from '@group-fitness/domain/api/routes';
import type {Reply} from './http';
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
