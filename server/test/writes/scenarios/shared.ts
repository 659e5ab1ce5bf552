import {randomUUID} from 'node:crypto';
import {HOUR} from '@group-fitness/domain/time';
import {PASSWORD} from '../../world';

export const CLASS = {
  discipline: 'Yoga',
  localStart: '2027-03-11T10:00',
  durationMin: 60,
  capacity: 5,
};
export const GONE = '404 not_found';
export const SIGNED_OUT = '401 unauthorized';
export const MOVE = {email: 'moved@example.com', currentPassword: PASSWORD};
export const MESSAGE = {body: 'Hello'};

export const lastToken = async (world, {email}) =>
  (await world.mailTo(email)).at(-1).token;
export const byHand = (person, action) => ({
  id: randomUUID(),
  userId: person.id,
  action,
  reason: 'Seen',
});

/** Frozen as soon as the owner's plan lapses, and thawed when the first tribe goes. */
export async function withFrozenTribe({world, owner, stranger}) {
  await (await world.createTribe({owner})).addStudent(stranger);
  await world.grantPlan(owner, 'elite', world.now() - HOUR);
}
