import {SIGNED_IN} from './callers';

export default {
  'GET /me/calendar': {allowed: SIGNED_IN},
  'POST /me/calendar': {allowed: SIGNED_IN},
  'DELETE /me/calendar': {allowed: SIGNED_IN},
};
