import {type Reply, request} from './http';
import {read} from './reads';

export const calendarFeedQuery = read('GET /me/calendar');

export function replaceCalendarFeed(): Promise<Reply<'POST /me/calendar'>> {
  return request('POST /me/calendar');
}

export function stopCalendarFeed(): Promise<void> {
  return request('DELETE /me/calendar');
}
