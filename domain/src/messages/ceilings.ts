import {CEILINGS, type Ceiling} from '../ceilings';
import type {ErrorSpec} from './message';

const refusal = (message: string): ErrorSpec => ({status: 409, message});

export const CEILING_ERRORS: Record<`too_many_${Ceiling}`, ErrorSpec> = {
  too_many_weekly_classes: refusal(
    `A tribe can have ${CEILINGS.weekly_classes} weekly classes. End one first.`,
  ),
  too_many_classes: refusal(
    `A tribe can have ${CEILINGS.classes} coming classes. Delete some first.`,
  ),
  too_many_closures: refusal(
    `A tribe can have ${CEILINGS.closures} closures. Remove one first.`,
  ),
  too_many_mixes: refusal(
    `A tribe can keep ${CEILINGS.mixes} mixes. Delete one first.`,
  ),
  too_many_polls: refusal(
    `A tribe can keep ${CEILINGS.polls} polls. Delete one first.`,
  ),
  too_many_fees: refusal(
    `A tribe can keep ${CEILINGS.fees} fees. Delete some first.`,
  ),
  too_many_photos: refusal(
    `A tribe can post ${CEILINGS.photos} photos in 24 hours.`,
  ),
  too_many_staff_invites: refusal(
    `A tribe can have ${CEILINGS.staff_invites} open invitations. Withdraw one first.`,
  ),
  too_many_bookings: refusal(
    `You can hold ${CEILINGS.bookings} bookings. Cancel one first.`,
  ),
  too_many_sessions: refusal(
    `A week can hold ${CEILINGS.sessions} check-ins and workouts.`,
  ),
  too_many_corrections: refusal(
    `One person's attendance in a class can be changed ${CEILINGS.corrections} times.`,
  ),
  too_many_messages: refusal(
    `You can send ${CEILINGS.messages} messages in 24 hours.`,
  ),
  too_many_answers: refusal(
    `A request can have ${CEILINGS.answers} answers. Send a message instead.`,
  ),
  too_many_sockets: refusal(
    `An account can be open in ${CEILINGS.sockets} places at once. Close one first.`,
  ),
};
