import {MEMBERS, withFlag} from './callers';

// A tap is judged by who was a member when it was made.
const TAPPERS = [...MEMBERS, 'left', 'pending'];
const allowed = withFlag('attendance');

export default {
  'POST /classes/:id/check-ins': {allowed: TAPPERS},
  'POST /classes/:id/check-ins/undo': {allowed: TAPPERS},
  'PUT /classes/:id/reaction': {allowed: MEMBERS},
  'GET /classes/:id/attendance': {allowed},
  'POST /classes/:id/attendance-changes': {allowed, plan: 'pro'},
  'GET /classes/:id/attendance-changes': {allowed, plan: 'pro'},
  'POST /classes/:id/attendance-confirmations': {allowed},
};
