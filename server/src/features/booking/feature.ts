import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {ServerFeature} from '../../platform/feature';
import type {Call, HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {readClass, toClassSession} from '../classes/views';
import {book} from './book';
import {release} from './release';

type BookingCall = Call<'POST /classes/:id/booking'>;

export function bookingFeature({read, write}: Services): ServerFeature {
  async function hold(
    call: BookingCall,
    whenFull: 'refuse' | 'wait',
  ): Promise<ClassSession> {
    const {changed, justBooked} = await write(tx =>
      book(tx, call, call.params.id, whenFull),
    );
    if (!changed) call.reply.code(200);
    return justBooked
      ? toClassSession(
          justBooked,
          {booking: {status: 'booked'}},
          call.tribe.timezone,
          call.now,
        )
      : readClass(read, call, call.params.id);
  }

  const giveUp = (
    {tribe, caller, params}: BookingCall,
    status: 'booked' | 'waitlisted',
  ): Promise<void> =>
    write(tx =>
      release(tx, tribe, {classId: params.id, userId: caller.id, status}),
    );

  const handlers: HandlersOf<'booking'> = {
    'POST /classes/:id/booking': call => hold(call, 'refuse'),
    'DELETE /classes/:id/booking': call => giveUp(call, 'booked'),
    'POST /classes/:id/waitlist': call => hold(call, 'wait'),
    'DELETE /classes/:id/waitlist': call => giveUp(call, 'waitlisted'),
  };
  return {handlers};
}
