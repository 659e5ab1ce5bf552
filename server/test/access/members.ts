import {STAFF, withFlag} from './callers';

const allowed = withFlag('members');

export default {
  'GET /tribes/:id/members': {allowed},
  'GET /tribes/:id/roster': {allowed: STAFF},
  'POST /tribes/:id/approve-all': {allowed},
  'GET /memberships/:id': {allowed},
  'GET /memberships/:id/attendance': {allowed},
  'POST /memberships/:id/approve': {allowed},
  'POST /memberships/:id/reject': {allowed},
  'DELETE /memberships/:id': {allowed: [...allowed, 'subject']},
};
