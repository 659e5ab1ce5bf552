import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {ServerFeature} from '../../platform/feature';
import type {Call, HandlersOf, OnceHandler} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {readClass, toClassSession} from '../classes/views';
import {book} from './book';
import {giveUp} from './giveUp';
import type {BookingStatus} from './rows';

type BookingCall = Call<'POST /classes/:id/booking'>;

export function bookingFeature({read, write}: Services): ServerFeature {
  const hold = (
    whenFull: 'refuse' | 'wait',
  ): OnceHandler<BookingCall, ClassSession> => ({
    async first(tx, call) {
      const {member, params, tribe, now, reply} = call;
      const {changed, justBooked} = await book(tx, member, params.id, whenFull);
      reply.code(changed ? 201 : 200);
      return justBooked
        ? toClassSession(
            justBooked,
            {booking: {status: 'booked'}},
            tribe.timezone,
            now,
          )
        : readClass(tx, call, params.id);
    },
    again: call => readClass(read, call, call.params.id),
  });
  const drop =
    (status: BookingStatus) =>
    ({caller, params}: BookingCall): Promise<void> =>
      write(tx => giveUp(tx, {classId: params.id, userId: caller.id, status}));

  const handlers: HandlersOf<'booking'> = {
    'POST /classes/:id/booking': hold('refuse'),
    'DELETE /classes/:id/booking': drop('booked'),
    'POST /classes/:id/waitlist': hold('wait'),
    'DELETE /classes/:id/waitlist': drop('waitlisted'),
  };
  return {handlers};
}
