import {readdirSync} from 'node:fs';
import {sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {Refusal} from '../refusal';
import {PUBLIC_PAGE} from './api';

/** Serves the app's files, and its page for any address that is one of its screens. */
export async function serveWebApp(
  http: FastifyInstance,
  folder: string,
): Promise<void> {
  await http.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  const files = new Set(
    readdirSync(folder, {recursive: true, encoding: 'utf8'})
      .map(file => file.replaceAll(sep, '/'))
      .filter(file => file.includes('.')),
  );

  http.get<{Params: {'*': string}}>('/*', PUBLIC_PAGE, (request, reply) => {
    const path = request.params['*'];
    const isScreen = !path.startsWith('api/') && !path.includes('.');
    if (!isScreen && !files.has(path)) throw new Refusal('not_found');
    // An asset's name changes with its content.
    const lasting = !isScreen && path.startsWith('assets/');
    reply.header(
      'cache-control',
      lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    return reply.sendFile(isScreen ? 'index.html' : path);
  });
}
