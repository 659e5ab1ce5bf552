import {DATABASE_DAMAGED} from '@group-fitness/domain/messages/general';
import type {FastifyInstance} from 'fastify';
import {watchForDamage} from '../database/fileWatch';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {PUBLIC_PAGE} from './api';

/** `file` is the embedded database, if it is on disk. */
export function serveHealth(
  http: FastifyInstance,
  services: Services,
  file: string | undefined,
): void {
  const isDamaged = file ? watchForDamage(file, services) : undefined;
  http.get('/healthz', PUBLIC_PAGE, async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    if (await isDamaged?.()) throw new Refusal('unavailable', DATABASE_DAMAGED);
    await services.read.db
      .selectFrom('migrations')
      .select('name')
      .limit(1)
      .execute();
    return {status: 'ok'};
  });
}
