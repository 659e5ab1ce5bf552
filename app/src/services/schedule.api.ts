import type {InputOf} from '@group-fitness/domain/api/routes';
import type {
  ClassSession,
  SeriesScope,
} from '@group-fitness/domain/api/schedule';
import {addMonths} from '@group-fitness/domain/dates';
import {instantOf, toIso} from '@group-fitness/domain/time';
import type {Reply} from './http';
import {readAll, type Read} from './reads';
import {request} from './request';

/** The classes that start in a month (`2027-03`) on the tribe's wall clock. */
export function monthClassesQuery(
  {id, timezone}: {id: string; timezone: string},
  month: string,
): Read<Reply<'GET /tribes/:id/classes'>> {
  const startOf = (each: string): number =>
    instantOf(`${each}-01T00:00`, timezone);
  const nextMonth = addMonths(month, 1);
  return readAll('GET /tribes/:id/classes', {
    params: {id},
    query: {from: toIso(startOf(month)), to: toIso(startOf(nextMonth) - 1)},
    saved: true,
  });
}

export function addClass(
  tribeId: string,
  id: string,
  body: InputOf<'POST /tribes/:id/classes', 'body'>,
): Promise<ClassSession> {
  return request('POST /tribes/:id/classes', {params: {id: tribeId}, id, body});
}

export function changeClass(
  id: string,
  body: InputOf<'PATCH /classes/:id', 'body'>,
): Promise<ClassSession> {
  return request('PATCH /classes/:id', {params: {id}, body});
}

export function cancelClass(
  id: string,
  scope: SeriesScope,
): Promise<ClassSession> {
  return request('POST /classes/:id/cancel', {params: {id}, body: {scope}});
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
