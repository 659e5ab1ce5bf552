import {SIGNED_IN} from './callers';

export default {
  'GET /me/notices': {allowed: SIGNED_IN},
  'POST /me/notices/deliver': {allowed: SIGNED_IN},
  'POST /me/notices/read': {allowed: SIGNED_IN},
};
