import {read} from './reads';
import {request} from './request';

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
