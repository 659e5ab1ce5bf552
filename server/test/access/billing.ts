import {ANYONE, SIGNED_IN} from './callers';

export default {
  'GET /me/billing': {allowed: SIGNED_IN},
  'POST /me/receipts': {allowed: SIGNED_IN},
  'POST /app-store/notifications': {allowed: ANYONE},
};
