import { problem, type FieldError } from './problem';

export function invalidInput(errors: FieldError[]) {
  const detail = errors
    .slice(0, 3)
    .map(({ field, message }) => (field ? `${field}: ${message}` : message))
    .join(' ');
  return problem(400, 'invalid-input', detail, { errors });
}

export const invalidField = (field: string, message: string) =>
  problem(400, 'invalid-input', message, { field });

export const invalidPage = () =>
  invalidField('after', 'Pass the "next" value of the previous page.');

export const unreadableRequest = (reason: string) =>
  problem(400, 'unreadable-request', `The request could not be read: ${reason}`);

export const notSignedIn = () => problem(401, 'not-signed-in', 'Sign in to continue.');

export const wrongRole = () => problem(403, 'wrong-role', 'Your role does not allow this.');

export const noSite = () => problem(403, 'no-site', 'Create or join a site first.');

export const notFound = (noun: string, field?: string) =>
  problem(404, 'not-found', `That ${noun} was not found.`, { field });

export const idTaken = () => problem(409, 'id-taken', 'A record with this id already exists.');

export const keyReused = () =>
  problem(409, 'key-reused', 'This Idempotency-Key was already used for a different call.');

export const tooLarge = (maxBytes: number) =>
  problem(413, 'too-large', `This is larger than the limit of ${maxBytes / 2 ** 20} MB.`);

export const protocolMismatch = () =>
  problem(
    426,
    'protocol-mismatch',
    'This version of the app does not match the server. Update the app; your unsent work is kept.',
  );

export const serverFault = () =>
  problem(500, 'server-fault', 'Something went wrong on the server. Try again.');

export const databaseUnavailable = () =>
  problem(503, 'database-unavailable', 'The server cannot reach its database. Try again shortly.', {
    retryAfterSeconds: 5,
  });

export const sweepsStopped = () =>
  problem(
    503,
    'sweeps-stopped',
    "The server's background checks have stopped, so silent sensors, early warnings and due work may go unnoticed. Tell whoever hosts it.",
  );

export const tooBusy = () =>
  problem(429, 'too-busy', 'The server has too much waiting. Try again in a moment.', {
    retryAfterSeconds: 1,
  });

export const wrongMetricsToken = () =>
  problem(401, 'wrong-metrics-token', "Send the host's METRICS_TOKEN as the bearer token.");

export const tooComplex = ({ levels, values }: { levels: number; values: number }) =>
  problem(
    413,
    'too-complex',
    `This has more than ${values} values, or over ${levels} levels of nesting.`,
  );
