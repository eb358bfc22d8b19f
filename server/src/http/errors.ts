import { headers, protocolVersion } from '@icm/domain/api/protocol';
import {
  databaseUnavailable,
  idTaken,
  notFound,
  serverFault,
  tooLarge,
  unreadableRequest,
} from '@icm/domain/problems/general';
import { Problem } from '@icm/domain/problems/problem';
import type { Clock } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { isConnectionError } from '../connection-errors';

/** The problem to report when the database constraint of that name is broken. */
export type ConstraintProblems = Record<string, () => Problem>;

const foreignKeyViolation = '23503';
const uniqueViolation = '23505';
const unstorableValue = new Set(['22003', '22007', '22008', '22009', '22021', '22P05']);
const outageClasses = /^(08|53|57P)/;
/** An outage fails every gateway's every try, and a line for each would fill the disk. */
const outageLoggedEveryMs = 10 * second;

function databaseProblem(error: pg.DatabaseError, constraints: ConstraintProblems) {
  const { code = '', constraint = '', detail = '' } = error;
  const named = constraints[constraint];
  if (named) return named();
  if (code === foreignKeyViolation)
    return notFound('record', /\(site_id, (\w+)\)/.exec(detail)?.[1]);
  if (code === uniqueViolation && constraint.endsWith('_pkey')) return idTaken();
  if (unstorableValue.has(code)) return unreadableRequest('a value is outside what can be stored.');
  return outageClasses.test(code) ? databaseUnavailable() : serverFault();
}

function problemFor(
  error: Error,
  request: FastifyRequest,
  constraints: ConstraintProblems,
): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof pg.DatabaseError) return databaseProblem(error, constraints);
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return tooLarge(request.routeOptions.bodyLimit);
  if (statusCode < 500) return unreadableRequest(error.message);
  return isConnectionError(error) ? databaseUnavailable() : serverFault();
}

export function sendProblem(reply: FastifyReply, { document }: Problem) {
  // Without this, a device takes the refusal for a proxy's and retries it for ever.
  reply.header(headers.protocol, protocolVersion);
  if (document.retry_after_s) reply.header('retry-after', document.retry_after_s);
  return reply.status(document.status).type('application/problem+json').send(document);
}

export function errorHandler(constraints: ConstraintProblems, clock: Clock) {
  let outageLoggedAt = -Infinity;
  function isWorthLogging({ status }: Problem) {
    if (status !== 503) return status >= 500;
    if (Math.abs(clock.now() - outageLoggedAt) < outageLoggedEveryMs) return false;
    outageLoggedAt = clock.now();
    return true;
  }

  return (error: Error, request: FastifyRequest, reply: FastifyReply) => {
    const problem = problemFor(error, request, constraints);
    // A server that is stopping does not keep its database open for a caller who has left.
    const wasAbandoned = request.socket.destroyed && !request.server.server.listening;
    if (problem !== error && !wasAbandoned && isWorthLogging(problem)) {
      // The stack only: a database error also carries the values of the row that it refused.
      request.log.error(
        { route: request.routeOptions.url, stack: error.stack },
        'A request failed',
      );
    }
    void sendProblem(reply, problem);
  };
}
