import type {InputOf} from '@group-fitness/domain/api/routes';
import type {
  ClassSession,
  Preview,
  SeriesScope,
} from '@group-fitness/domain/api/schedule';
import {addDays} from '@group-fitness/domain/dates';
import {instantOf, toIso} from '@group-fitness/domain/time';
import type {DateRange} from '@group-fitness/domain/timetable';
import type {Reply} from './http';
import {read, readAll, type Read} from './reads';
import {request} from './request';

export type NewClassInput = InputOf<'POST /tribes/:id/classes', 'body'>;
export type ClassEditInput = InputOf<'PATCH /classes/:id', 'body'>;

/** The classes that start on these dates, on the tribe's wall clock. */
export function classesOnQuery(
  {id, timezone}: {id: string; timezone: string},
  {from, to}: DateRange,
): Read<Reply<'GET /tribes/:id/classes'>> {
  return readAll('GET /tribes/:id/classes', {
    params: {id},
    query: {
      from: toIso(instantOf(from, timezone)),
      to: toIso(instantOf(addDays(to, 1), timezone) - 1),
    },
    saved: true,
  });
}

export function closuresQuery(
  id: string,
): Read<Reply<'GET /tribes/:id/closures'>> {
  return read('GET /tribes/:id/closures', {params: {id}, saved: true});
}

export function classDefaultsQuery(
  id: string,
): Read<Reply<'GET /tribes/:id/class-defaults'>> {
  return read('GET /tribes/:id/class-defaults', {params: {id}, saved: true});
}

export function previewClass(
  id: string,
  body: NewClassInput,
): Promise<Preview> {
  return request('POST /tribes/:id/class-preview', {params: {id}, body});
}

export function addClass(
  tribeId: string,
  id: string,
  body: NewClassInput,
): Promise<ClassSession> {
  return request('POST /tribes/:id/classes', {params: {id: tribeId}, id, body});
}

export function previewEdit(
  id: string,
  body: ClassEditInput,
): Promise<Reply<'POST /classes/:id/edit-preview'>> {
  return request('POST /classes/:id/edit-preview', {params: {id}, body});
}

export function changeClass(
  id: string,
  body: ClassEditInput,
): Promise<ClassSession> {
  return request('PATCH /classes/:id', {params: {id}, body});
}

export function cancelClass(
  id: string,
  body: {scope: SeriesScope; reason: string},
): Promise<ClassSession> {
  return request('POST /classes/:id/cancel', {params: {id}, body});
}

export function restoreClass(
  id: string,
  scope: SeriesScope,
): Promise<ClassSession> {
  return request('POST /classes/:id/restore', {params: {id}, body: {scope}});
}

export function deleteClass(id: string, scope: SeriesScope): Promise<void> {
  return request('DELETE /classes/:id', {params: {id}, query: {scope}});
}

export function cancelDates(
  tribeId: string,
  id: string,
  body: InputOf<'POST /tribes/:id/cancel-dates', 'body'>,
): Promise<Reply<'POST /tribes/:id/cancel-dates'>> {
  return request('POST /tribes/:id/cancel-dates', {
    params: {id: tribeId},
    id,
    body,
  });
}

export function removeClosure(id: string): Promise<void> {
  return request('DELETE /closures/:id', {params: {id}});
}
