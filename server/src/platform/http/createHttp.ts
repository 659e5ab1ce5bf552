import multipart from '@fastify/multipart';
import {API_PREFIX} from '@group-fitness/domain/protocol';
import Fastify, {LogController, type FastifyInstance} from 'fastify';
import helmet from 'helmet';
import {loggedError} from '../loggedError';
import {Refusal} from '../refusal';
import type {Settings} from '../settings';
import {PUBLIC_PAGE, requireDeclaredAccess} from './api';
import {answerOneAtATime, dropStalledReplies} from './connections';
import {answerError} from './errors';
import {openApiDocument} from './openapi';

const MAX_JSON_BYTES = 256 * 1024;
const REQUEST_TIMEOUT = 120_000;
/** Room for everyone who was waiting for booking to open. */
export const LISTEN_BACKLOG = 4096;

/** Fastify with the policies that every address shares. */
export async function createHttp(settings: Settings): Promise<FastifyInstance> {
  const proxies = settings.TRUST_PROXY;
  const http = Fastify({
    // Addresses can hold private links and search text. The socket plugin logs one as `path`.
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {err: loggedError},
      redact: ['path'],
      // The default stream ends the process when a line cannot be written.
      stream: process.stdout,
    },
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: Array.isArray(proxies)
      ? proxies
      : proxies > 0 && ((_address, hop) => hop < proxies),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT,
    // A request that reaches a stopping server is served, and its connection then ends.
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  requireDeclaredAccess(http);
  answerOneAtATime(http);
  dropStalledReplies(http);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  // Many clients name JSON as the type of an empty body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : void parseJson(request, body, done),
  );
  // Others name a form, or nothing.
  http.addContentTypeParser<string>(
    '*',
    {parseAs: 'string'},
    (_request, body, done) =>
      done(body === '' ? null : new Refusal('unsupported_type')),
  );
  await http.register(multipart);

  const secure = settings.PUBLIC_URL?.startsWith('https:') ?? false;
  const setSecurityHeaders = helmet({
    strictTransportSecurity: secure && {includeSubDomains: false},
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  http.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );

  // As bytes, which all who are reading it share.
  let document: Buffer | undefined;
  http.get(`${API_PREFIX}/openapi.json`, PUBLIC_PAGE, (_request, reply) =>
    reply
      .type('application/json; charset=utf-8')
      .send((document ??= Buffer.from(JSON.stringify(openApiDocument())))),
  );
  return http;
}
