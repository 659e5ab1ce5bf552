import type {Roll} from '@group-fitness/domain/api/attendance';
import type {Reply} from './http';
import {read, readAll, type Read} from './reads';
import {request} from './request';

export function rollQuery(id: string): Read<Roll> {
  return read('GET /classes/:id/attendance', {params: {id}, saved: true});
}

export function rollChangesQuery(
  id: string,
): Read<Reply<'GET /classes/:id/attendance-changes'>> {
  return read('GET /classes/:id/attendance-changes', {params: {id}});
}

export function classesBetweenQuery(
  id: string,
  query: {from: string; to: string},
): Read<Reply<'GET /tribes/:id/classes'>> {
  return readAll('GET /tribes/:id/classes', {params: {id}, query});
}

export async function confirmWalkIn(id: string, userId: string): Promise<void> {
  await request('POST /classes/:id/attendance-confirmations', {
    params: {id},
    body: {userId},
  });
}
