import { randomUUID } from 'node:crypto';
import { nothing } from '@icm/domain/api/fields';
import { signal } from '@icm/domain/sync/signals';
import { sql } from 'kysely';
import type { SiteAccess } from '../db/database';
import type { SiteWriter } from '../db/site-writer';

/** Work that is done after the write that asked for it has committed, at least once. */
export interface Task<Payload = unknown> {
  id: string;
  kind: string;
  /** Tasks of one site, kind and lane take turns. No lane waits for another. */
  lane: string;
  payload: Payload;
  status: 'waiting' | 'done' | 'failed';
  failures: number;
  error: string | null;
  created_at: string;
  /** When it is next tried or, once it has ended, when that was. */
  due_at: string;
}

declare module '../db/tables' {
  interface SiteTables {
    tasks: Task & { site_id: string };
  }
}

export type Outcome<Payload = never> =
  | { is: 'done' }
  | { is: 'hopeless'; error: string }
  | { is: 'failed'; error: string; notBeforeMs?: number; payload?: Payload }
  | { is: 'unfinished'; afterMs: number; payload: Payload; keepsError?: boolean };

export interface TaskWorker<Payload = unknown> {
  kind: string;
  batchSize: number;
  /** Answers with an outcome for each task, in order. Throwing fails them all, for a later try. */
  run(site: SiteAccess, tasks: Task<Payload>[]): Promise<Outcome<Payload>[]>;
}

export interface NewTask<Payload> {
  kind: string;
  payload: Payload;
  lane?: string;
  /** A task whose id the site already has is not added again. */
  id?: string;
}

export const tasksAdded = signal('tasks-added', nothing);

/** The statement that adds tasks, for a caller to run alone or as part of a larger one. */
export function taskInsertion<Payload>(site: SiteWriter, tasks: NewTask<Payload>[]) {
  const rows = tasks.map((task) => ({ id: randomUUID(), lane: '', ...task }));
  site.journal.signal(tasksAdded, {});
  return sql`
    insert into tasks (site_id, id, kind, lane, payload, status, failures, created_at, due_at)
    select ${site.id}, id, kind, lane, payload, 'waiting', 0, ${site.now}, ${site.now}
    from jsonb_populate_recordset(null::tasks, ${JSON.stringify(rows)}::jsonb)
    on conflict do nothing`;
}

export function failure(error: unknown): Outcome {
  // A connection that fails at each of a host's addresses has its reasons one level down.
  const reason: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return { is: 'failed', error: reason instanceof Error ? reason.message : String(reason) };
}
