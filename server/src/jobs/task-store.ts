import { toInstant } from '@icm/domain/time/durations';
import { sql, type Kysely } from 'kysely';
import type { GlobalTables } from '../db/tables';
import type { Task } from './tasks';

export type TaskLane = Pick<Task, 'kind' | 'lane'> & { site_id: string };

/** The queue's own statements. They lock rows, not the site, so that alarms never wait for them. */
export class TaskStore {
  constructor(private readonly db: Kysely<GlobalTables>) {}

  async dueLanes(now: number) {
    const { rows } = await sql<TaskLane>`
      select distinct site_id, kind, lane from tasks
      where status = 'waiting' and due_at <= ${toInstant(now)}`.execute(this.db);
    return rows;
  }

  /** Takes due tasks by putting them off. If this process dies, they simply fall due again. */
  async lease({ site_id, kind, lane }: TaskLane, most: number, now: number, until: number) {
    const { rows } = await sql<Task>`
      with due as materialized (
        select id from tasks
        where site_id = ${site_id} and kind = ${kind} and lane = ${lane}
          and status = 'waiting' and due_at <= ${toInstant(now)}
        order by failures, created_at limit ${most} for update skip locked
      )
      update tasks set due_at = ${toInstant(until)}
      where site_id = ${site_id} and id in (select id from due)
      returning *`.execute(this.db);
    return rows;
  }

  async renew({ site_id }: TaskLane, tasks: Task[], until: number) {
    await sql`
      update tasks set due_at = ${toInstant(until)}
      where site_id = ${site_id} and id = any(${tasks.map(({ id }) => id)}) and status = 'waiting'
    `.execute(this.db);
  }

  async save({ site_id }: TaskLane, tasks: Task[]) {
    await sql`
      update tasks set (payload, status, failures, error, due_at) =
        (tried.payload, tried.status, tried.failures, tried.error, tried.due_at)
      from jsonb_populate_recordset(null::tasks, ${JSON.stringify(tasks)}::jsonb) as tried
      where tasks.site_id = ${site_id} and tasks.id = tried.id and tasks.status = 'waiting'
    `.execute(this.db);
  }
}
