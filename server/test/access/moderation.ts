import {SIGNED_IN} from './callers';

export default {
  'PUT /me/reported-messages/:id': {allowed: SIGNED_IN},
  'GET /me/blocks': {allowed: SIGNED_IN},
  'PUT /me/blocks/:id': {allowed: SIGNED_IN},
  'DELETE /me/blocks/:id': {allowed: SIGNED_IN},
};
