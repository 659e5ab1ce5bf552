import type {
  InputOf,
  OutputOf,
  ParamsOf,
  Route,
  Routes,
} from '@group-fitness/domain/api/routes';
import type {ErrorBody} from '@group-fitness/domain/messages/all';
import {API_PREFIX, SERVER_TIME_HEADER} from '@group-fitness/domain/protocol';
import axios, {type AxiosResponse} from 'axios';
import {useConnection} from '../core/connection';
import {noteServerTime} from '../core/serverClock';
import {type Account, currentAccount, expireToken} from '../core/signedIn';
import {serverUrl} from '../device/serverUrl';
import {ApiError, codeOf, isTemporary} from '../utils/apiError';
import {backoff, pause} from '../utils/turns';

const TIMEOUT = 12_000;
const FILE_TIMEOUT = 120_000;
const RETRIES = 2;

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? {[Key in Name]?: undefined}
  : object extends Value
    ? {[Key in Name]?: Value}
    : {[Key in Name]: Value};

/** What names the thing asked for: the path's `:id` and the query string. */
export type Address<R extends Route> = Part<'params', ParamsOf<R>> &
  Part<'query', InputOf<R, 'query'>>;

interface Options {
  /** A multipart body, for an upload. */
  form?: FormData;
  /** Hears how much of the upload has left, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Needed by a route that `produces` a file. */
  responseType?: 'arraybuffer';
  /** Whether it may be sent again after a lost reply. GET and PUT are by default. */
  repeatable?: boolean;
  signal?: AbortSignal;
}

type Input<R extends Route> = Address<R> &
  Part<'body', InputOf<R, 'body'>> &
  Options &
  (Routes[R] extends {produces: string}
    ? {responseType: 'arraybuffer'}
    : unknown);

export type Reply<R extends Route> = Routes[R] extends {produces: string}
  ? ArrayBuffer
  : OutputOf<R, 'response'>;

export type Request = <R extends Route>(
  route: R,
  ...input: object extends Input<R> ? [Input<R>?] : [Input<R>]
) => Promise<Reply<R>>;

interface AnyInput extends Options {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function refusalOf({data}: AxiosResponse<unknown>, isFile: boolean): ApiError {
  // Hermes has no TextDecoder, and only the code, which is ASCII, is needed.
  const body: unknown = isFile
    ? JSON.parse(String.fromCharCode(...new Uint8Array(data as ArrayBuffer)))
    : data;
  const {code, fields} = body as ErrorBody;
  return new ApiError(code, fields);
}

async function sendOnce(
  route: Route,
  input: AnyInput,
  account: Account | null,
): Promise<unknown> {
  const {params, query, body, form, onProgress, responseType, signal} = input;
  const [method, path = ''] = route.split(' ');
  const sentAt = Date.now();
  const response = await axios
    .request<unknown>({
      method,
      baseURL: serverUrl + API_PREFIX,
      url: path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params?.[name] ?? ''),
      ),
      params: query,
      data: form ?? body,
      headers: {
        Authorization: account && `Bearer ${account.token}`,
        'Content-Type': form
          ? 'multipart/form-data'
          : body !== undefined && 'application/json',
      },
      timeout: form || responseType ? FILE_TIMEOUT : TIMEOUT,
      onUploadProgress:
        onProgress && (({progress = 0}) => onProgress(progress)),
      responseType,
      signal,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      throw axios.isCancel(error) ? error : new ApiError('offline');
    });

  const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
  // Someone else answered: a proxy whose server is down, or a Wi-Fi sign-in page.
  if (!serverTime) {
    if (response.status === 413) throw new ApiError('too_large');
    throw new ApiError(
      [502, 503, 504].includes(response.status) ? 'unavailable' : 'offline',
    );
  }
  useConnection.setState({serverAnswers: true});
  // A file may come from a cache, with the time of its first reading.
  if (!responseType) noteServerTime(serverTime, sentAt);
  if (response.status >= 400) throw refusalOf(response, !!responseType);
  return response.status === 204 ? undefined : response.data;
}

/** `request` without its types, for code that handles any route. */
export async function send(
  route: Route,
  input: AnyInput = {},
  account: Account | null = currentAccount(),
): Promise<unknown> {
  const {repeatable = /^(GET|PUT) /.test(route)} = input;
  for (let failures = 0; ; failures++) {
    try {
      const reply = await sendOnce(route, input, account);
      // One person's late reply must not reach the next person's screens.
      const present = currentAccount();
      if (account && present && present.id !== account.id)
        throw new ApiError('unauthorized');
      return reply;
    } catch (error) {
      const code = codeOf(error);
      if (code === 'unauthorized' && account) expireToken(account.token);
      const {hasNetwork} = useConnection.getState();
      if (!(
        repeatable &&
        hasNetwork &&
        isTemporary(code) &&
        failures < RETRIES
      )) {
        if (code === 'offline') useConnection.setState({serverAnswers: false});
        throw error;
      }
      await pause(backoff(failures));
    }
  }
}

/** Calls a route as whoever is signed in. Rejects with an `ApiError`. */
export const request = send as Request;

export function requestAs(account: Account): Request {
  return ((route: Route, input?: AnyInput) =>
    send(route, input, account)) as Request;
}
