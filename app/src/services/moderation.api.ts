import {MESSAGE_READS} from './community.api';
import {request} from './http';
import {read} from './reads';

export const BLOCK_READS = [
  'GET /me/blocks',
  'GET /me/photos',
  ...MESSAGE_READS,
] as const;

export const blocksQuery = read('GET /me/blocks');

export function reportMessage(id: string): Promise<void> {
  return request('PUT /me/reported-messages/:id', {params: {id}});
}

export function blockPerson(id: string): Promise<void> {
  return request('PUT /me/blocks/:id', {params: {id}});
}

export function unblockPerson(id: string): Promise<void> {
  return request('DELETE /me/blocks/:id', {params: {id}});
}
