import {MEMBERS, OWNER, SIGNED_IN} from './callers';

export default {
  'GET /me/transfers': {allowed: SIGNED_IN},
  'PUT /tribes/:id/transfer': {allowed: OWNER},
  'DELETE /tribes/:id/transfer': {allowed: MEMBERS},
  'POST /tribes/:id/transfer/accept': {allowed: MEMBERS},
  'DELETE /tribes/:id': {allowed: OWNER},
  'GET /me/data': {allowed: SIGNED_IN},
  'DELETE /me': {allowed: SIGNED_IN},
};
