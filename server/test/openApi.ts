// Holds every reply of every test server to the OpenAPI document.
import {subscribe} from 'node:diagnostics_channel';
import {Readable} from 'node:stream';
import {ERRORS} from '@group-fitness/domain/messages/all';
import {API_PREFIX} from '@group-fitness/domain/protocol';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {openApiDocument} from '../src/platform/http/openapi';

const ajv = addFormats(new Ajv({strict: false}));
const validators = new Map();
const document = openApiDocument();

/** A fixed path, such as /tribes/join, wins over one with an id. */
const templates = Object.entries(document.paths)
  .sort(([a], [b]) => a.split('{').length - b.split('{').length)
  .map(([path, methods]) => ({
    methods,
    pattern: new RegExp(`^${path.replace(/{\w+}/g, '[^/]*')}$`),
  }));

const operationFor = (method, path) =>
  templates.find(({methods, pattern}) => methods[method] && pattern.test(path))
    ?.methods[method];

/** What is wrong with a reply, if anything. `text` is its body, where that is JSON. */
export function breachIn({method, url, status, type, text}) {
  const [path] = url.replace(API_PREFIX, '').split('?');
  const operation = operationFor(method.toLowerCase(), path);
  if (!operation) return undefined;
  const about = `${operation.operationId} ${status}`;
  const described = operation.responses[status >= 400 ? 'default' : status];
  if (!described) return `${about}: no such status`;
  const [mediaType, {schema} = {}] =
    Object.entries(described.content ?? {})[0] ?? [];
  if (type?.split(';')[0] !== mediaType?.split(';')[0])
    return `${about}: is ${type}, not ${mediaType}`;
  if (mediaType !== 'application/json') return undefined;

  const body = JSON.parse(text);
  if (status >= 400 && ERRORS[body.code]?.status !== status)
    return `${about}: is not the status of ${body.code}`;
  const key = status >= 400 ? 'error' : about;
  if (!validators.has(key))
    validators.set(
      key,
      ajv.compile({...schema, components: document.components}),
    );
  const validate = validators.get(key);
  return validate(body)
    ? undefined
    : `${about}: ${ajv.errorsText(validate.errors)}`;
}

const breaches = new Set();

function noteReply(reply) {
  const breach = breachIn(reply);
  if (breach) breaches.add(breach);
}

export function expectNoBreaches() {
  const found = [...breaches];
  breaches.clear();
  if (found.length > 0)
    throw new Error(`Replies differ from OpenAPI:\n${found.join('\n')}`);
}

async function* noteOnceSent(stream, reply) {
  const chunks = [];
  for await (const chunk of stream) {
    chunks.push(chunk);
    yield chunk;
  }
  noteReply({...reply, text: Buffer.concat(chunks).toString()});
}

subscribe('fastify.initialization', ({fastify}) =>
  fastify.addHook('onSend', ({method, url}, reply, payload, done) => {
    const sent = {
      method,
      url,
      status: reply.statusCode,
      type: reply.getHeader('content-type'),
    };
    if (!url.startsWith(API_PREFIX)) return done(null, payload);
    if (payload instanceof Readable)
      return done(null, Readable.from(noteOnceSent(payload, sent)));
    noteReply({...sent, text: payload});
    done(null, payload);
  }),
);
