import {newId} from '../device/newId';
import type {Reply} from './http';
import {read, readAll, readPages, type PagedRead, type Read} from './reads';
import {request} from './request';

type MemberFilter = 'active' | 'atRisk';

export function rosterQuery(id: string): Read<Reply<'GET /tribes/:id/roster'>> {
  return readAll('GET /tribes/:id/roster', {params: {id}, saved: true});
}

export function membersQuery(
  id: string,
  status: MemberFilter,
  search = '',
): PagedRead<Reply<'GET /tribes/:id/members'>> {
  return readPages('GET /tribes/:id/members', {
    params: {id},
    query: {status, search},
    saved: search === '',
  });
}

export function applicantsQuery(
  id: string,
): Read<Reply<'GET /tribes/:id/members'>> {
  return readAll('GET /tribes/:id/members', {
    params: {id},
    query: {status: 'pending', search: ''},
    saved: true,
  });
}

export function memberQuery(id: string): Read<Reply<'GET /memberships/:id'>> {
  return read('GET /memberships/:id', {params: {id}});
}

export function memberClassesQuery(
  id: string,
): PagedRead<Reply<'GET /memberships/:id/attendance'>> {
  return readPages('GET /memberships/:id/attendance', {params: {id}});
}

export function approveMember(id: string): Promise<unknown> {
  return request('POST /memberships/:id/approve', {params: {id}});
}

export function rejectMember(id: string): Promise<unknown> {
  return request('POST /memberships/:id/reject', {params: {id}});
}

export function approveAll(
  id: string,
  membershipIds: string[],
): Promise<Reply<'POST /tribes/:id/approve-all'>> {
  return request('POST /tribes/:id/approve-all', {
    params: {id},
    id: newId(),
    body: {membershipIds},
  });
}

export function replaceInviteCode(id: string): Promise<unknown> {
  return request('POST /tribes/:id/invite-code', {params: {id}, id: newId()});
}
