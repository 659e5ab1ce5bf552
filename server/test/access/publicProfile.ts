import {SIGNED_IN} from './callers';

export default {
  'GET /me/public-profile': {allowed: SIGNED_IN},
  'PUT /me/public-profile': {allowed: SIGNED_IN},
  'PATCH /me/public-profile': {allowed: SIGNED_IN},
  'POST /me/public-profile/link': {allowed: SIGNED_IN},
  'POST /me/public-profile/refresh': {allowed: SIGNED_IN},
  'GET /me/public-profile/preview': {allowed: SIGNED_IN},
  'GET /me/public-profile/picture': {allowed: SIGNED_IN},
  'GET /me/avatar': {allowed: SIGNED_IN},
  'PUT /me/avatar': {allowed: SIGNED_IN},
  'DELETE /me/avatar': {allowed: SIGNED_IN},
};
