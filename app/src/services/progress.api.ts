import type {Reply} from './http';
import {read, type Read} from './reads';

export const progressQuery = read('GET /me/progress', {saved: true});

export function monthQuery(
  month: string,
): Read<Reply<'GET /me/progress/month'>> {
  return read('GET /me/progress/month', {query: {month}});
}
