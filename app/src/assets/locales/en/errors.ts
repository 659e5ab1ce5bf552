import {type ErrorCode, ERRORS} from '@group-fitness/domain/messages/all';

const fromServer = Object.fromEntries(
  Object.entries(ERRORS).map(([code, {message}]) => [code, message]),
) as Record<ErrorCode, string>;

export default {
  ...fromServer,
  offline: 'No connection. Try again when you have signal.',
  not_saved: 'This phone could not save that. Free some space and try again.',
  unexpected: 'Something went wrong. Try again.',
} as const;
