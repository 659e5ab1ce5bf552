import {newId} from '../device/newId';
import type {Reply} from './http';
import {read} from './reads';
import {request} from './request';

export const calendarFeedQuery = read('GET /me/calendar');

export function replaceCalendarFeed(): Promise<Reply<'POST /me/calendar'>> {
  return request('POST /me/calendar', {id: newId()});
}

export function stopCalendarFeed(): Promise<void> {
  return request('DELETE /me/calendar');
}
