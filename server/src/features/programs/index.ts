import { randomUUID } from 'node:crypto';
import { assets } from '@icm/domain/assets/asset';
import { invalidInput } from '@icm/domain/problems/general';
import { lastDoneInFuture } from '@icm/domain/problems/work';
import {
  createProgram,
  deleteProgram,
  generateOrders,
  planProgramOrder,
  programWithDefaults,
  updateProgram,
  type NewProgram,
} from '@icm/domain/programs/commands';
import { intervalError, programs } from '@icm/domain/programs/program';
import { counted } from '@icm/domain/text/count';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { Dependent, Equipment, FeatureFactory } from '../../feature';
import { onCommand, onMemberCall } from '../../http/handlers';
import { source } from '../../sync/source';
import { checkParts } from '../parts/queries';
import { readMeters } from '../run-hours/read-meters';
import { checkAssignee } from '../users/membership';
import { issueOrders } from '../work-orders/issue-orders';
import { draftFor, generateDueOrders } from './generate';
import { programObservers } from './observers';

const runningOn = (site: SiteReader, { assetId }: Equipment) =>
  site.where(programs, sql`asset_id = ${assetId} and not paused and deleted_at is null`);

const pausedWithAsset: Dependent = {
  async describe(site, equipment) {
    const { length } = await runningOn(site, equipment);
    return length > 0 ? `${counted(length, 'maintenance program')} will be paused.` : null;
  },
  async release(site, equipment) {
    const running = await runningOn(site, equipment);
    await site.updateMany(
      programs,
      running.map(({ id }) => ({ id, paused: true })),
    );
  },
};

async function checkPlan(
  site: SiteReader,
  plan: Pick<NewProgram, 'assignee_id' | 'last_done_at' | 'parts'>,
) {
  if (plan.last_done_at && plan.last_done_at > site.now) throw lastDoneInFuture();
  await checkAssignee(site, plan.assignee_id);
  await checkParts(site, plan.parts);
}

export const programsFeature: FeatureFactory = () => ({
  sources: [source(programs)],
  observers: programObservers,
  dependents: [pausedWithAsset],
  sweeps: [{ name: 'generate work orders', lane: 'upkeep', run: generateDueOrders }],
  routes: [
    onCommand(createProgram, async (site, input) => {
      await checkPlan(site, input);
      const { run_hours } = await site.getLive(assets, input.asset_id, 'asset_id');
      return site.insert(programs, programWithDefaults(input, site.actedAt, run_hours));
    }),

    onCommand(updateProgram, async (site, edit) => {
      await checkPlan(site, edit);
      const program = await site.edit(programs, edit);
      const error = intervalError(program);
      if (error) throw invalidInput([error]);
      const asset = await site[program.paused ? 'get' : 'getLive'](assets, program.asset_id);
      const last_done_hours = program.last_done_hours ?? asset.run_hours;
      return site.update(programs, { id: program.id, last_done_hours });
    }),

    onCommand(deleteProgram, (site, { id }) => site.remove(programs, id)),

    onCommand(planProgramOrder, async (site, { id, work_order_id, due_at, ...plan }, user) => {
      const program = await site.getLive(programs, id);
      await site.getLive(assets, program.asset_id);
      await checkAssignee(site, plan.assignee_id);
      const draft = { ...draftFor(program, work_order_id ?? randomUUID(), due_at), ...plan };
      return (await issueOrders(site, [{ ...draft, created_by: user.id }]))[0] as WorkOrder;
    }),

    onMemberCall(generateOrders, async ({ site, commit }) => {
      await readMeters(site);
      const items = await generateDueOrders(site);
      return commit(() => Promise.resolve({ created: items.length, items }));
    }),
  ],
});
