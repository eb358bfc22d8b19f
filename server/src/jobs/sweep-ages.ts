import { hour, minute } from '@icm/domain/time/durations';
import type { Services } from '../services';
import { sweepingSince, type Lane } from './sweeps';

/** How long a lane may go without finishing before it counts as stopped. */
const patienceMs: Record<Lane, number> = { watch: 2 * minute, analysis: hour, upkeep: hour };

/** The time since any process last finished each lane, or since this one started if that is less. */
export async function sweepAges(services: Services) {
  const runs = await services.database.global.selectFrom('sweep_runs').selectAll().execute();
  const finishedAt = new Map(runs.map(({ lane, finished_at }) => [lane, Date.parse(finished_at)]));
  return Object.entries(patienceMs).map(([lane, patience]) => {
    const ageMs =
      services.clock.now() - Math.max(finishedAt.get(lane) ?? 0, sweepingSince(services));
    return { lane, ageMs, hasStopped: ageMs > patience };
  });
}
