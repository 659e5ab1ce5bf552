import {randomUUID} from 'node:crypto';
import {SIGNED_IN, withFlag} from './callers';

const allowed = withFlag('fees');

// Written straight to the table, since the tribe's plan may not allow fees.
async function create({world, tribe, student}) {
  const id = randomUUID();
  await world.services.write(tx =>
    tx.db
      .insertInto('fees')
      .values({
        id,
        tribeId: tribe.id,
        membershipId: student.membershipId,
        userId: student.id,
        amountMinor: 4500,
        currency: 'EUR',
        period: '2027-03',
        status: 'paid',
        note: '',
      })
      .execute(),
  );
  return id;
}

export default {
  'POST /memberships/:id/fees': {allowed, plan: 'pro'},
  'POST /tribes/:id/fees': {allowed, plan: 'pro'},
  'GET /tribes/:id/fees': {allowed, plan: 'pro'},
  'PUT /fees/:id': {allowed, plan: 'pro', create},
  'PATCH /fees/:id': {allowed, plan: 'pro', create},
  'DELETE /fees/:id': {allowed, create},
  'GET /me/fees': {allowed: SIGNED_IN},
};
