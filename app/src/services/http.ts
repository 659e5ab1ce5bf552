import type {
  InputOf,
  OnceRoute,
  OutputOf,
  ParamsOf,
  Route,
  Routes,
} from '@group-fitness/domain/api/routes';
import type {ErrorBody} from '@group-fitness/domain/messages/all';
import {
  API_PREFIX,
  REPEAT_HEADER,
  SERVER_TIME_HEADER,
} from '@group-fitness/domain/protocol';
import axios, {type AxiosResponse} from 'axios';
import {useConnection} from '../core/connection';
import {noteServerTime} from '../core/serverClock';
import {currentAccount, expireToken, type Account} from '../core/signedIn';
import {serverUrl} from '../device/serverUrl';
import {
  ApiError,
  codeOf,
  isTemporary,
  type FailureCode,
} from '../utils/apiError';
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
  /** For the few calls that come before a sign-in, and that no id protects. */
  neverRetry?: true;
  signal?: AbortSignal;
}

type Input<R extends Route> = Address<R> &
  Part<'body', InputOf<R, 'body'>> &
  Options &
  (R extends OnceRoute ? {id: string} : unknown) &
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

export interface AnyInput extends Options {
  /** Sent in the body, so that a repeat does nothing twice. */
  id?: string;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function refusalOf({data}: AxiosResponse<unknown>, isFile: boolean): ApiError {
  // Hermes has no TextDecoder, and only the code, which is ASCII, is needed.
  const body: unknown = isFile
    ? JSON.parse(String.fromCharCode(...new Uint8Array(data as ArrayBuffer)))
    : data;
  const {code, problems} = body as ErrorBody;
  // An id of ours is taken only by an earlier try of the same form.
  if (problems?.id?.code === 'idTaken') return new ApiError('saved_earlier');
  return new ApiError(code, problems);
}

async function sendOnce(
  route: Route,
  input: AnyInput,
  account: Account | null,
): Promise<unknown> {
  const {id, params, query, form, onProgress, responseType, signal} = input;
  const body = id ? {...(input.body as object), id} : input.body;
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
  if (response.headers[REPEAT_HEADER] === 'changed')
    throw new ApiError('saved_earlier');
  return response.status === 204 ? undefined : response.data;
}

/** What a `DELETE` answers when it has been done already. A deleted account takes its token with it. */
function codeOnceDeleted(route: Route): FailureCode | undefined {
  if (route === 'DELETE /me') return 'unauthorized';
  return route.startsWith('DELETE ') ? 'not_found' : undefined;
}

/** Calls any route, and again with backoff while the failure is temporary. */
export async function send(
  route: Route,
  input: AnyInput = {},
  account: Account | null = currentAccount(),
): Promise<unknown> {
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
      // The try whose reply was lost has removed it.
      if (failures > 0 && code === codeOnceDeleted(route)) return undefined;
      if (code === 'unauthorized' && account) expireToken(account.token);
      const {hasNetwork} = useConnection.getState();
      const mayRetry = !input.neverRetry && hasNetwork && failures < RETRIES;
      if (!(mayRetry && isTemporary(code))) {
        if (code === 'offline') useConnection.setState({serverAnswers: false});
        throw error;
      }
      await pause(backoff(failures));
    }
  }
}

export function requestAs(account: Account): Request {
  return ((route: Route, input?: AnyInput) =>
    send(route, input, account)) as Request;
}
