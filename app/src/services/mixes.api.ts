import type {Mix, MixInput} from '@group-fitness/domain/api/mixes';
import type {Reply} from './http';
import {read, readPages, type PagedRead, type Read} from './reads';
import {request} from './request';

export const mixesQuery = (
  id: string,
): PagedRead<Reply<'GET /tribes/:id/mixes'>> =>
  readPages('GET /tribes/:id/mixes', {params: {id}, saved: true});
export const mixQuery = (id: string): Read<Mix> =>
  read('GET /mixes/:id', {params: {id}});

export function createMix(
  tribeId: string,
  id: string,
  body: MixInput,
): Promise<unknown> {
  return request('POST /tribes/:id/mixes', {params: {id: tribeId}, id, body});
}

export function changeMix(id: string, body: Partial<MixInput>): Promise<void> {
  return request('PATCH /mixes/:id', {params: {id}, body});
}

export function deleteMix(id: string): Promise<void> {
  return request('DELETE /mixes/:id', {params: {id}});
}

export function setMixShared(id: string, shared: boolean): Promise<void> {
  return request(shared ? 'PUT /mixes/:id/share' : 'DELETE /mixes/:id/share', {
    params: {id},
  });
}
