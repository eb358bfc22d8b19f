import { day, hour, minute, second, toInstant } from '@icm/domain/time/durations';
import type { Outcome, Task } from './tasks';

// The waits stay short because an alarm is worth most soon after its channel comes back.
const firstWaits = [5 * second, 15 * second, 30 * second, minute, 2 * minute];
const laterWait = 5 * minute;
const longestWait = hour;
const givenUpAfter = day;
const longestError = 300;

/** The task as it stands after a try. */
export function afterTry(task: Task, outcome: Outcome<unknown>, now: number): Task {
  if (outcome.is === 'done')
    return { ...task, status: 'done', error: null, due_at: toInstant(now) };
  if (outcome.is === 'unfinished') {
    const { payload, afterMs, keepsError } = outcome;
    const error = keepsError ? task.error : null;
    return { ...task, payload, error, due_at: toInstant(now + afterMs) };
  }

  const failed = {
    ...task,
    failures: task.failures + 1,
    // The words may be another server's, and PostgreSQL cannot store every character.
    error: outcome.error.slice(0, longestError).replace(/[\p{Control}\p{Surrogate}]/gu, ' '),
  };
  if (outcome.is === 'hopeless' || now - Date.parse(task.created_at) >= givenUpAfter)
    return { ...failed, status: 'failed', due_at: toInstant(now) };

  const wait = Math.max(firstWaits[task.failures] ?? laterWait, outcome.notBeforeMs ?? 0);
  return {
    ...failed,
    payload: outcome.payload ?? task.payload,
    due_at: toInstant(now + Math.min(wait, longestWait)),
  };
}
