import { roundFinished, roundNotYoursToDiscard } from '@icm/domain/problems/rounds';
import {
  cancelRound,
  claimRound,
  discardRound,
  moveRound,
  startRound,
  startRouteNow,
} from '@icm/domain/rounds/commands';
import { rounds } from '@icm/domain/rounds/round';
import { isFinished, statusAt } from '@icm/domain/rounds/timing';
import {
  cancelling,
  claiming,
  isFreeFor,
  mayWork,
  moving,
  starting,
  startingOnDemand,
  type Actor,
} from '@icm/domain/rounds/transitions';
import { day, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { Member } from '../../auth/callers';
import type { SiteWriter } from '../../db/site-writer';
import type { FeatureFactory } from '../../feature';
import { onCommand } from '../../http/handlers';
import { source } from '../../sync/source';
import { checkAssignee } from '../users/membership';
import { isOpen, missedSweep } from './missed';
import { startingPlan } from './plans';

/** Older rounds and submissions stay on the server. */
export const startOfRecentPast = (now: number) => toInstant(now - 7 * day);

const actor = (site: SiteWriter, user: Member): Actor => ({ userId: user.id, now: site.actedAt });

export const roundsFeature: FeatureFactory = () => ({
  sources: [
    source(rounds, {
      isCurrent: (now) => sql`due_at >= ${startOfRecentPast(now)} or (${isOpen})`,
      enrich: (site, found) =>
        found.map((round) => ({ ...round, status: statusAt(round, Date.parse(site.now)) })),
    }),
  ],
  sweeps: [missedSweep],
  routes: [
    onCommand(startRouteNow, async (site, input, user) => {
      const plan = await startingPlan(site, input.route_id, input.plan);
      return site.insert(rounds, { ...input, ...startingOnDemand(actor(site, user)), plan });
    }),

    onCommand(startRound, async (site, { id, plan }, user) => {
      const round = await site.get(rounds, id);
      if (!mayWork(round, user)) return round;
      const kept = await startingPlan(site, round.route_id, plan);
      return site.update(rounds, { id, ...starting(round, kept, actor(site, user)) });
    }),

    onCommand(claimRound, async (site, { id }, user) => {
      const round = await site.get(rounds, id);
      if (!isFreeFor(round, user.id)) site.journal.overruled.push('assignee_id');
      return site.update(rounds, { id, ...claiming(round, actor(site, user)) });
    }),

    onCommand(discardRound, async (site, { id }, user) => {
      const round = await site.get(rounds, id);
      if (round.schedule_id || !mayWork(round, user)) throw roundNotYoursToDiscard();
      return site.update(rounds, { id, ...cancelling(round, null, actor(site, user)) });
    }),

    onCommand(cancelRound, async (site, { id, reason }, user) => {
      const round = await site.getLive(rounds, id);
      if (round.status === 'submitted') throw roundFinished(round.status);
      return site.update(rounds, { id, ...cancelling(round, reason, actor(site, user)) });
    }),

    onCommand(moveRound, async (site, move) => {
      const round = await site.getLive(rounds, move.id);
      if (isFinished(round)) throw roundFinished(round.status);
      await checkAssignee(site, move.assignee_id);
      const moved = await site.edit(rounds, move);
      return site.update(rounds, { id: move.id, ...moving(round, moved) });
    }),
  ],
});
