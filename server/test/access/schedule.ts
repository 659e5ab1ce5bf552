import {MEMBERS, SIGNED_IN, withFlag} from './callers';

async function closure({tribe: {id, owner}}) {
  await owner.post(`/tribes/${id}/cancel-dates`, {
    from: '2027-08-01',
    to: '2027-08-02',
  });
  return (await owner.get(`/tribes/${id}/closures`)).items[0].id;
}

export default {
  'POST /tribes/:id/class-preview': {allowed: withFlag('schedule')},
  'GET /tribes/:id/class-defaults': {allowed: withFlag('schedule')},
  'GET /tribes/:id/closures': {allowed: MEMBERS},
  'DELETE /closures/:id': {allowed: withFlag('schedule'), create: closure},
  'POST /classes/:id/edit-preview': {allowed: withFlag('schedule')},
  'POST /classes/:id/restore': {allowed: withFlag('schedule')},
  'DELETE /classes/:id': {allowed: withFlag('schedule')},
  'GET /me/classes': {allowed: SIGNED_IN},
  'GET /tribes/:id/classes': {allowed: MEMBERS},
  'POST /tribes/:id/classes': {allowed: withFlag('schedule')},
  'POST /tribes/:id/cancel-dates': {allowed: withFlag('schedule')},
  'GET /classes/:id': {allowed: MEMBERS},
  'PATCH /classes/:id': {allowed: withFlag('schedule')},
  'POST /classes/:id/cancel': {allowed: withFlag('schedule')},
};
