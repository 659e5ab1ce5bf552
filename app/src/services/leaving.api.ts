import {read} from './reads';
import {request} from './request';

export const transfersQuery = read('GET /me/transfers');

export function offerTribe(id: string, userId: string): Promise<void> {
  return request('PUT /tribes/:id/transfer', {params: {id}, body: {userId}});
}

export function endOffer(id: string): Promise<void> {
  return request('DELETE /tribes/:id/transfer', {
    params: {id},
  });
}

export function acceptTribe(id: string): Promise<void> {
  return request('POST /tribes/:id/transfer/accept', {params: {id}});
}

export function deleteTribe(id: string): Promise<void> {
  return request('DELETE /tribes/:id', {params: {id}});
}

export function fetchMyData(): Promise<ArrayBuffer> {
  return request('GET /me/data', {responseType: 'arraybuffer'});
}

export function deleteAccount(): Promise<void> {
  return request('DELETE /me');
}
