import {
  createEscalationStep,
  deleteEscalationStep,
  escalationSteps,
  mostEscalationSteps,
  updateEscalationStep,
  type EscalationStep,
} from '@icm/domain/alert-notices/escalation';
import type { Collection } from '@icm/domain/api/collection';
import { channels } from '@icm/domain/notifications/channel';
import { notFound } from '@icm/domain/problems/general';
import { tooManyEscalationSteps } from '@icm/domain/problems/notifications';
import { users } from '@icm/domain/users/user';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { FeatureFactory } from '../../feature';
import { onCommand } from '../../http/handlers';
import { source } from '../../sync/source';
import { firstNotices } from './first-notices';
import { followUpSweep } from './follow-ups';

async function checkRecipients(site: SiteReader, step: Partial<EscalationStep>) {
  async function check(records: Collection, field: 'user_ids' | 'channel_ids') {
    const ids = [...new Set(step[field])];
    if ((await site.findMany(records, ids)).length < ids.length)
      throw notFound(records.noun, field);
  }
  await check(users, 'user_ids');
  await check(channels, 'channel_ids');
}

export const alertNoticesFeature: FeatureFactory = () => ({
  sources: [source(escalationSteps)],
  observers: [firstNotices],
  sweeps: [followUpSweep],
  routes: [
    onCommand(createEscalationStep, async (site, step) => {
      if ((await site.where(escalationSteps, sql`true`)).length >= mostEscalationSteps)
        throw tooManyEscalationSteps(mostEscalationSteps);
      await checkRecipients(site, step);
      return site.insert(escalationSteps, step);
    }),

    onCommand(updateEscalationStep, async (site, edit) => {
      await checkRecipients(site, edit);
      return site.edit(escalationSteps, edit);
    }),

    onCommand(deleteEscalationStep, (site, { id }) => site.remove(escalationSteps, id)),
  ],
});
