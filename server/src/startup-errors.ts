import { isConnectionError } from './connection-errors';

/** A failure that whoever runs the command can mend, told in a few lines with no stack. */
export class StartupError extends Error {
  constructor(lines: string[]) {
    super(lines.join('\n'));
    this.stack = this.message;
  }
}

const setAddress = 'Set DATABASE_URL, in the environment or in .env, like this:';
const exampleAddress = '  DATABASE_URL=postgres://user:password@localhost:5432/icm';
const loginRefused = /^28|SASL|no PostgreSQL user name/;

type SystemError = Error & { code?: string; port?: number; syscall?: string };

function advice(error: SystemError, databaseUrl: string) {
  const { code = '', message, port, syscall } = error;
  const { host, username, pathname } = new URL(databaseUrl);
  if (syscall === 'listen') {
    return code === 'EADDRINUSE'
      ? [`Port ${port} is taken.`, 'Stop the program that uses it, or set PORT to another number.']
      : [`The server cannot listen: ${message}`, 'Check HOST and PORT.'];
  }
  if (isConnectionError(error)) {
    return [
      `PostgreSQL does not answer at ${host}. Start it (version 15 or later).`,
      `Is it elsewhere? ${setAddress}`,
      exampleAddress,
    ];
  }
  if (loginRefused.test(`${code} ${message}`)) {
    return [
      `PostgreSQL at ${host} refused the login of "${username}".`,
      setAddress,
      exampleAddress,
    ];
  }
  if (code === '3D000') {
    const name = pathname.slice(1);
    return [
      `PostgreSQL at ${host} has no database "${name}".`,
      `Create it: createdb --owner ${username} ${name}`,
    ];
  }
  if (code === '55006')
    return [`PostgreSQL says: ${message}.`, 'Stop the other copy of this command first.'];
  if (code === '42501') {
    return [
      `PostgreSQL told "${username}": ${message}.`,
      `That user has to own the database, or be able to make one: ALTER ROLE "${username}" CREATEDB;`,
    ];
  }
  return null;
}

/** Turns the usual reasons for not starting into advice, and passes any other error through. */
export function explained(error: unknown, databaseUrl: string): unknown {
  if (!(error instanceof Error) || error instanceof StartupError) return error;
  const lines = advice(error, databaseUrl);
  return lines ? new StartupError(lines) : error;
}

export function exitWith(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
