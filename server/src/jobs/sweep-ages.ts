import { databaseUnavailable } from '@icm/domain/problems/general';
import { hour, minute, second } from '@icm/domain/time/durations';
import type { Services } from '../services';
import { sweepingSince, type Lane } from './sweeps';

/** How long a lane may go without finishing before it counts as stopped. */
const patienceMs: Record<Lane, number> = { watch: 2 * minute, analysis: hour, upkeep: hour };

const longestWaitMs = 5 * second;

/** A query into a dead network fails only after minutes, and a health check cannot wait for that. */
function lastRuns({ database, clock }: Services) {
  const runs = database.global.selectFrom('sweep_runs').selectAll().execute();
  return new Promise<Awaited<typeof runs>>((resolve, reject) => {
    const cancelDeadline = clock.after(longestWaitMs, () => reject(databaseUnavailable()));
    runs.finally(cancelDeadline).then(resolve, reject);
  });
}

/** The time since any process last finished each lane, or since this one started if that is less. */
export async function sweepAges(services: Services) {
  const runs = await lastRuns(services);
  const finishedAt = new Map(runs.map(({ lane, finished_at }) => [lane, Date.parse(finished_at)]));
  return Object.entries(patienceMs).map(([lane, patience]) => {
    const ageMs =
      services.clock.now() - Math.max(finishedAt.get(lane) ?? 0, sweepingSince(services));
    return { lane, ageMs, hasStopped: ageMs > patience };
  });
}
