import { longestWindowMin } from '@icm/domain/round-schedules/round-schedule';
import { minute, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';

/** Scheduled rounds whose window had not closed by then. The first test lets an index skip history. */
export const closesFrom = (time: string) => sql`
  due_at >= ${toInstant(Date.parse(time) - longestWindowMin * minute)}
  and due_at + make_interval(mins => due_window_min) >= ${time}`;
