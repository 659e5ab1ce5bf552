import type {Notice} from '@group-fitness/domain/api/notices';
import {readPages} from './reads';
import {request} from './request';

export const noticesQuery = readPages('GET /me/notices');

/** The server hands each notice out once, to whichever device asks first. */
export async function takeNewNotices(): Promise<Notice[]> {
  return (await request('POST /me/notices/deliver')).items;
}

export function markNoticesRead(): Promise<void> {
  return request('POST /me/notices/read');
}
