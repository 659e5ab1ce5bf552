import {MEMBERS, SIGNED_IN, withFlag} from './callers';

export default {
  'GET /me/classes': {allowed: SIGNED_IN},
  'GET /tribes/:id/classes': {allowed: MEMBERS},
  'POST /tribes/:id/classes': {allowed: withFlag('schedule')},
  'POST /tribes/:id/cancel-dates': {allowed: withFlag('schedule')},
  'GET /classes/:id': {allowed: MEMBERS},
  'PATCH /classes/:id': {allowed: withFlag('schedule')},
  'POST /classes/:id/cancel': {allowed: withFlag('schedule')},
};
