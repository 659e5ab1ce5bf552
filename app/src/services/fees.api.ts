import type {Fee, FeeInput} from '@group-fitness/domain/api/fees';
import type {FeeStatus} from '@group-fitness/domain/fees';
import {type Reply, request} from './http';
import {type PagedRead, readPages} from './reads';

export const FEE_READS = ['GET /tribes/:id/fees', 'GET /me/fees'] as const;

export const feesQuery = (
  id: string,
  query: {status?: FeeStatus; search?: string; membershipId?: string},
): PagedRead<Reply<'GET /tribes/:id/fees'>> =>
  readPages('GET /tribes/:id/fees', {params: {id}, query});

export const myFeesQuery = readPages('GET /me/fees');

export const recordFee = (id: string, body: FeeInput): Promise<Fee> =>
  request('POST /memberships/:id/fees', {params: {id}, body});

export const recordFeeForAll = (
  id: string,
  body: FeeInput,
): Promise<Reply<'POST /tribes/:id/fees'>> =>
  request('POST /tribes/:id/fees', {params: {id}, body, repeatable: true});

export const changeFee = (id: string, body: FeeInput): Promise<Fee> =>
  request('PUT /fees/:id', {params: {id}, body});

export const deleteFee = (id: string): Promise<void> =>
  request('DELETE /fees/:id', {params: {id}});
