import {OWNER, SIGNED_IN, withFlag} from './callers';

export default {
  'POST /tribes': {allowed: SIGNED_IN},
  'PATCH /tribes/:id': {allowed: OWNER},
  'POST /tribes/join': {allowed: SIGNED_IN},
  'POST /tribes/:id/invite-code': {allowed: withFlag('members')},
};
