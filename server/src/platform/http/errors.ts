import {problem} from '@group-fitness/domain/messages/problems';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {outageOf} from '../outage';
import {invalidInput, Refusal} from '../refusal';

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404 || error.statusCode === 414)
    return new Refusal('not_found');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 415) return new Refusal('unsupported_type');
  if (error.statusCode !== undefined && error.statusCode < 500)
    return invalidInput({body: problem('unreadable', {reason: error.message})});
  return outageOf(error) ?? new Refusal('internal_error');
}

/** Every failure leaves as `{code, message}`. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  // The route's pattern, not its address, which may hold a private link.
  if (refusal.status >= 500)
    request.log.error(
      {err: error, route: request.routeOptions.url},
      'request failed',
    );
  void reply
    .code(refusal.status)
    .type('application/json')
    .send(refusal.toBody());
}
