export const API_PREFIX = '/api/v1';
export const LIVE_PATH = `${API_PREFIX}/live`;

/** On every API response: the server's clock, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The socket's close code for a missing or dead token. */
export const CLOSE_UNAUTHORIZED = 4401;
