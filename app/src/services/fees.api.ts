import type {Fee, FeeInput} from '@group-fitness/domain/api/fees';
import type {FeeStatus} from '@group-fitness/domain/fees';
import type {Reply} from './http';
import {readPages, type PagedRead} from './reads';
import {request} from './request';

export const feesQuery = (
  id: string,
  query: {status?: FeeStatus; search?: string; membershipId?: string},
): PagedRead<Reply<'GET /tribes/:id/fees'>> =>
  readPages('GET /tribes/:id/fees', {params: {id}, query});

export const myFeesQuery = readPages('GET /me/fees');

export const recordFee = (
  membershipId: string,
  id: string,
  body: FeeInput,
): Promise<Fee> =>
  request('POST /memberships/:id/fees', {params: {id: membershipId}, id, body});

export const recordFeeForAll = (
  tribeId: string,
  id: string,
  body: FeeInput,
): Promise<Reply<'POST /tribes/:id/fees'>> =>
  request('POST /tribes/:id/fees', {params: {id: tribeId}, id, body});

export const feesOfMonth = (
  id: string,
  query: {membershipId: string; period: string},
): Promise<Reply<'GET /tribes/:id/fees'>> =>
  request('GET /tribes/:id/fees', {params: {id}, query});

export const changeFee = (id: string, body: Partial<FeeInput>): Promise<Fee> =>
  request('PATCH /fees/:id', {params: {id}, body});

export const deleteFee = (id: string): Promise<void> =>
  request('DELETE /fees/:id', {params: {id}});
