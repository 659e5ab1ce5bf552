import {onceFields} from '@group-fitness/domain/api/fields';
import {check} from '@group-fitness/domain/api/issues';
import type {Access} from '@group-fitness/domain/api/route';
import type {Route} from '@group-fitness/domain/api/routes';
import {API_PREFIX, SERVER_TIME_HEADER} from '@group-fitness/domain/protocol';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {identify, type Caller} from '../access/caller';
import {tribeGuard, type TribeScope} from '../access/guard';
import {createWriteRate} from '../access/writeRate';
import {invalidInput, Refusal} from '../refusal';
import type {Services} from '../services';
import {digest} from '../tokens';
import type {Handlers} from './handler';
import {doOnce, type AnyOnceHandler} from './once';
import {jsonSchemaOf, routeTable, type RouteEntry} from './routeTable';
import {Turns, type Turn} from './turns';

interface Admission {
  caller?: Caller;
  tribe?: TribeScope;
  now: number;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    admission: Admission | null;
    turn: Turn | null;
  }
}

/** These work for someone who has made too many changes. */
const WAYS_OUT: Route[] = ['POST /auth/sign-out', 'DELETE /me'];

/** The options of an address that anyone may open. */
export const PUBLIC_PAGE = {config: {access: 'public'}} as const;

/** Stops the server from starting with an address that does not say who may call it. */
export function requireDeclaredAccess(http: FastifyInstance): void {
  http.addHook('onRoute', ({method, url, config}) => {
    if (!config?.access)
      throw new Error(
        `${String(method)} ${url} does not declare who may call it`,
      );
  });
}

function parse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = check(schema, input ?? {});
  if ('problems' in result) throw invalidInput(result.problems);
  return result.data;
}

/** Every path parameter is an id; anything else names no row. */
function tidyIds(params: Record<string, string>): void {
  for (const [name, value] of Object.entries(params))
    params[name] = /^[\w-]+$/.test(value) ? value.toLowerCase() : '';
}

function tokenHashOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) throw new Refusal('unauthorized');
  return digest(token);
}

type Admit = (
  request: FastifyRequest,
  now: number,
) => Promise<Omit<Admission, 'now'>>;

function guardFor(services: Services, entry: RouteEntry): Admit {
  if (entry.access === 'public') return () => Promise.resolve({});
  if (!entry.table)
    return async (request, now) => ({
      caller: await identify(services, tokenHashOf(request), now),
    });
  const guard = tribeGuard(
    entry.table,
    entry.access,
    entry.method === 'GET' ? 'read' : 'write',
  );
  return (request, now) =>
    guard(
      services,
      tokenHashOf(request),
      (request.params as {id: string}).id,
      now,
    );
}

/** Serves each route of domain's table with its handler, behind its guard. */
export function serveApi(
  http: FastifyInstance,
  services: Services,
  handlers: Handlers,
): void {
  const countWrite = createWriteRate();
  const turns = new Turns(services.read.engine);
  http.decorateRequest('admission', null).decorateRequest('turn', null);

  for (const entry of routeTable) {
    const handle = handlers[entry.route] as
      ((call: object) => unknown) | AnyOnceHandler | undefined;
    if (!handle) throw new Error(`${entry.route} has no handler`);
    const guard = guardFor(services, entry);
    const isWrite = entry.method !== 'GET';
    // Uploads wait in the queue of images instead.
    const takesTurns = !entry.upload;

    async function admit(
      request: FastifyRequest,
      reply: FastifyReply,
    ): Promise<Admission> {
      const now = services.clock();
      reply.header(SERVER_TIME_HEADER, now);
      return (request.admission = {...(await guard(request, now)), now});
    }
    http.route({
      method: entry.method,
      url: API_PREFIX + entry.path,
      config: {access: entry.access},
      // Serialising by the schema also drops any field that it does not name.
      schema: entry.response && {
        response: {'2xx': jsonSchemaOf(entry.response, 'output')},
      },
      // The guard runs before the body is read, so a stranger's upload costs nothing.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        tidyIds(request.params as Record<string, string>);
        const {caller, now} = await admit(request, reply);
        if (!caller) return;
        if (isWrite && !WAYS_OUT.includes(entry.route))
          countWrite(caller.id, now);
        if (!takesTurns) return;
        request.turn = await turns.take(caller.id, reply.raw);
        // Access may have ended during the wait.
        if (request.turn.waited && !reply.raw.destroyed)
          await admit(request, reply);
      },
      async handler(request, reply) {
        // Its caller hung up while it waited, and its turn has passed on.
        if (request.turn?.waited && reply.raw.destroyed) return reply.hijack();
        reply.code(entry.successStatus);
        const call = {
          ...(request.admission as Required<Admission>),
          params: request.params as object,
          query: entry.query && parse(entry.query, request.query),
          body: entry.body && parse(entry.body, request.body),
          request,
          reply,
        };
        const work = (): unknown =>
          typeof handle === 'function'
            ? handle(call)
            : doOnce(
                services,
                entry.route,
                handle,
                call,
                request.body ? parse(onceFields, request.body).id : undefined,
              );
        const working = Promise.resolve(
          entry.table && isWrite && takesTurns
            ? turns.write(call.tribe.id, work)
            : work(),
        );
        request.turn?.lastsFor(working);
        const answer = await working;
        if (entry.produces) reply.type(entry.produces);
        return reply.send(answer);
      },
    });
  }
}
