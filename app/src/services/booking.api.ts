import {newId} from '../device/newId';
import {patchClass} from './classes.api';
import {request} from './request';

async function take(
  route: 'POST /classes/:id/booking' | 'POST /classes/:id/waitlist',
  id: string,
): Promise<void> {
  patchClass(id, await request(route, {params: {id}, id: newId()}));
}

async function giveUp(
  route: 'DELETE /classes/:id/booking' | 'DELETE /classes/:id/waitlist',
  id: string,
): Promise<void> {
  await request(route, {params: {id}});
  patchClass(id, {myBooking: null, waitlistPosition: null});
}

export const bookClass = (id: string): Promise<void> =>
  take('POST /classes/:id/booking', id);
export const cancelBooking = (id: string): Promise<void> =>
  giveUp('DELETE /classes/:id/booking', id);
export const joinWaitlist = (id: string): Promise<void> =>
  take('POST /classes/:id/waitlist', id);
export const leaveWaitlist = (id: string): Promise<void> =>
  giveUp('DELETE /classes/:id/waitlist', id);
