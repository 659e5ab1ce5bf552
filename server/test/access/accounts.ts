import {ANYONE, SIGNED_IN} from './callers';

export default {
  'GET /server': {allowed: ANYONE},
  'POST /auth/sign-up': {allowed: ANYONE},
  'POST /auth/sign-in': {allowed: ANYONE},
  'POST /auth/sign-out': {allowed: SIGNED_IN},
  'POST /auth/magic-link': {allowed: ANYONE},
  'POST /auth/magic-link/redeem': {allowed: ANYONE},
  'GET /me': {allowed: SIGNED_IN},
  'PATCH /me': {allowed: SIGNED_IN},
  'PUT /me/password': {allowed: SIGNED_IN},
  'POST /me/email-change': {allowed: SIGNED_IN},
  'POST /me/email-confirmation': {allowed: SIGNED_IN},
  'POST /me/email-confirmation/redeem': {allowed: SIGNED_IN},
};
