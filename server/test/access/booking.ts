import {MEMBERS} from './callers';

export default {
  'POST /classes/:id/booking': {allowed: MEMBERS},
  'DELETE /classes/:id/booking': {allowed: MEMBERS},
  'POST /classes/:id/waitlist': {allowed: MEMBERS},
  'DELETE /classes/:id/waitlist': {allowed: MEMBERS},
};
