import type {FastifyInstance} from 'fastify';
import type {Handlers} from './http/handler';
import type {Services} from './services';

/** Runs at start and then every minute, on every server, so it must be safe to repeat and to race. */
export type Job = (services: Services) => Promise<void>;

export interface ServerFeature {
  /** One for each of its routes in domain's table. */
  handlers: Handlers;
  /** Runs once, before the first request. */
  prepare?: Job;
  jobs?: Record<string, Job>;
  /** Adds addresses outside the API, each with `PUBLIC_PAGE` among its options. */
  pages?: (http: FastifyInstance) => void | Promise<void>;
  close?: () => Promise<void>;
}
