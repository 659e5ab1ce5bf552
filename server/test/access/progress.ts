import {SIGNED_IN} from './callers';

export default {
  'GET /me/progress': {allowed: SIGNED_IN},
  'GET /me/progress/month': {allowed: SIGNED_IN},
  'POST /workouts': {allowed: SIGNED_IN},
  'PUT /workouts/:id': {allowed: SIGNED_IN},
  'DELETE /workouts/:id': {allowed: SIGNED_IN},
};
