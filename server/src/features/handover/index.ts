import { acceptHandover, getHandoverHistory, handOver } from '@icm/domain/handover/commands';
import { handovers, type Handover } from '@icm/domain/handover/handover';
import { accepting } from '@icm/domain/handover/rules';
import { ownHandover } from '@icm/domain/problems/handover';
import { sql } from 'kysely';
import { columnsOf } from '../../db/site-reader';
import type { FeatureFactory } from '../../feature';
import { onCommand, onMemberCall, onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';
import { source } from '../../sync/source';
import { isRecentSql, readShift } from './read-shift';

const earlier = (a: string, b: string) => (a < b ? a : b);

export const handoverFeature: FeatureFactory = () => ({
  sources: [source(handovers, { isCurrent: isRecentSql })],
  routes: [
    onMemberCall(handOver, async (call, { since, summary, ...input }) => {
      const author_id = call.user.id;
      const shift =
        since && summary
          ? { since, summary }
          : await call.site.read((site) => readShift(site, author_id));
      return call.commit((site) =>
        site.insert(handovers, {
          ...input,
          author_id,
          since: earlier(shift.since, site.actedAt),
          summary: shift.summary,
          acceptances: [],
        }),
      );
    }),

    onCommand(acceptHandover, async (site, { id, at = site.actedAt }, user) => {
      const handover = await site.get(handovers, id);
      if (handover.author_id === user.id) throw ownHandover();
      const accepted = accepting(handover, user.id, earlier(at, site.actedAt));
      return site.update(handovers, { id, ...accepted });
    }),

    onQuery(getHandoverHistory, (site, page) => {
      const all = sql<Handover>`
        select ${columnsOf(handovers)} from handovers where site_id = ${site.id}`;
      return newestFirst(site, all, 'created_at', page);
    }),
  ],
});
