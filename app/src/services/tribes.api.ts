import type {InputOf} from '@group-fitness/domain/api/routes';
import {type Reply, request} from './http';

export function createTribe(
  body: InputOf<'POST /tribes', 'body'>,
): Promise<Reply<'POST /tribes'>> {
  return request('POST /tribes', {body});
}

export function changeTribe(
  id: string,
  body: InputOf<'PATCH /tribes/:id', 'body'>,
): Promise<void> {
  return request('PATCH /tribes/:id', {params: {id}, body, repeatable: true});
}

export function joinTribe(
  body: InputOf<'POST /tribes/join', 'body'>,
): Promise<Reply<'POST /tribes/join'>> {
  return request('POST /tribes/join', {body});
}

/** Leaves a tribe, withdraws an application or removes a member. */
export function endMembership(id: string): Promise<void> {
  return request('DELETE /memberships/:id', {params: {id}});
}
