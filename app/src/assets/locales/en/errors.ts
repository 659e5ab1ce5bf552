import {type ErrorCode, ERRORS} from '@group-fitness/domain/messages/all';

const fromServer = Object.fromEntries(
  Object.entries(ERRORS).map(([code, {message}]) => [code, message]),
) as Record<ErrorCode, string>;

export default {
  ...fromServer,
  offline: 'No connection. Try again when you have signal.',
  not_saved: 'This phone could not save that. Free some space and try again.',
  saved_earlier:
    'This was already saved, without your last changes. Close this form to see it.',
  unexpected: 'Something went wrong. Try again.',
} as const;
