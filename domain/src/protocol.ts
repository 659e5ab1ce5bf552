export const API_PREFIX = '/api/v1';
export const LIVE_PATH = `${API_PREFIX}/live`;

/** On every API response: the server's clock, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The socket's close code for a missing or dead token. */
export const CLOSE_UNAUTHORIZED = 4401;

/** Its close code when the account has too many open. */
export const CLOSE_TOO_MANY = 4429;

/** On the reply to a repeated `id`: `same`, or `changed` if the body differed and so was not saved. */
export const REPEAT_HEADER = 'x-repeat';
