import {DAY} from '@group-fitness/domain/time';
import {MEMBERS, OWNER, SIGNED_IN, withFlag} from './callers';

const staff = {allowed: withFlag('community'), plan: 'elite'};

async function create({world, tribe}) {
  const {id} = await tribe.owner.post(`/tribes/${tribe.id}/polls`, {
    question: 'Which day?',
    options: ['Saturday', 'Sunday'],
    localClose: new Date(world.now() + 3 * DAY).toISOString().slice(0, 16),
  });
  return id;
}

export default {
  'GET /me/feed': {allowed: SIGNED_IN},
  'GET /tribes/:id/polls': staff,
  'POST /tribes/:id/polls': staff,
  'GET /polls/:id': {allowed: MEMBERS, create},
  'PUT /polls/:id/vote': {allowed: MEMBERS, plan: 'elite', create},
  'DELETE /polls/:id': {allowed: staff.allowed, create},
  'GET /me/messages': {allowed: SIGNED_IN},
  'GET /tribes/:id/requests': staff,
  'POST /tribes/:id/requests': {allowed: MEMBERS, plan: 'elite'},
  'POST /messages/:id/answer': {
    ...staff,
    create: async ({tribe, student}) =>
      (await student.post(`/tribes/${tribe.id}/requests`, {body: 'More salsa'}))
        .id,
  },
  'POST /memberships/:id/messages': staff,
  'PUT /memberships/:id/student-of-the-month': staff,
  'GET /tribes/:id/student-of-the-month': staff,
  'GET /tribes/:id/referrals': {allowed: OWNER, plan: 'elite'},
};
