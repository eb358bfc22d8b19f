import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { environment } from '../server/src/settings';
import { explained } from '../server/src/startup-errors';

const localDefault = 'postgres://postgres:postgres@localhost:5432/icm';
const missingDatabase = '3D000';

export const developmentDatabaseUrl = () => environment().DATABASE_URL ?? localDefault;

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));
const quotedNameOf = (url: string) => pg.escapeIdentifier(nameOf(url));

function withName(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

export const withSuffix = (url: string, suffix: string) => withName(url, nameOf(url) + suffix);

export async function runSql<Row extends object>(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function administer(url: string, statement: string) {
  await runSql(withName(url, 'postgres'), statement).catch((error: unknown) => {
    throw explained(error, url);
  });
}

export function createDatabase(url: string, templateUrl?: string) {
  const template = templateUrl ? quotedNameOf(templateUrl) : "template0 encoding 'UTF8'";
  return administer(url, `create database ${quotedNameOf(url)} template ${template}`);
}

export const dropDatabase = (url: string) =>
  administer(url, `drop database if exists ${quotedNameOf(url)}`);

export async function createDatabaseIfMissing(url: string) {
  try {
    await runSql(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== missingDatabase)
      throw explained(error, url);
    await createDatabase(url);
  }
}

/** Ends every connection that this user has to a database. */
export const disconnectAll = (url: string) =>
  administer(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where usename = current_user and datname = ${pg.escapeLiteral(nameOf(url))}`,
  );

/** A database of its own, on the development server, for a test or a benchmark. */
export async function throwawayDatabase(templateUrl?: string) {
  const url = withName(developmentDatabaseUrl(), `icm_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(url, templateUrl);
  return { url, drop: () => disconnectAll(url).then(() => dropDatabase(url)) };
}
