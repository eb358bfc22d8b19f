import { alerts } from '@icm/domain/alerts/alert';
import { acknowledgeAlert, acknowledgeAlerts, type SeenAlert } from '@icm/domain/alerts/commands';
import { sawPresentState } from '@icm/domain/alerts/status';
import { notFound } from '@icm/domain/problems/general';
import type { SiteWriter } from '../../db/site-writer';
import { onCommand } from '../../http/handlers';
import { addToTimelines, type NewEvent } from './timeline';

/** The first acknowledgement of a revision stands. One of an earlier revision is only noted. */
async function acknowledge(site: SiteWriter, seen: SeenAlert[], user_id: string) {
  const revisions = new Map(seen.map(({ id, revision }) => [id, revision]));
  const found = await site.findMany(alerts, [...revisions.keys()]);
  if (found.length < revisions.size) throw notFound(alerts.noun);

  const events = found
    .filter(({ acked_at }) => acked_at === null)
    .map((alert): NewEvent => {
      const { actedAt } = site;
      const event = { alert_id: alert.id, user_id, at: actedAt };
      if (!sawPresentState(alert, revisions.get(alert.id), actedAt)) {
        return { ...event, type: 'acknowledged_earlier' };
      }
      // A device's clock can be slightly behind.
      const at = actedAt > alert.revised_at ? actedAt : alert.revised_at;
      return { ...event, type: 'acknowledged', at };
    });

  await site.updateMany(
    alerts,
    events
      .filter(({ type }) => type === 'acknowledged')
      .map(({ alert_id, at }) => ({ id: alert_id, acked_by: user_id, acked_at: at })),
  );
  addToTimelines(site, events);
}

export const acknowledgementRoutes = [
  onCommand(acknowledgeAlert, async (site, seen, user) => {
    await acknowledge(site, [seen], user.id);
    return site.get(alerts, seen.id);
  }),

  onCommand(acknowledgeAlerts, async (site, input, user) => {
    await acknowledge(site, input.alerts, user.id);
    const ids = input.alerts.map(({ id }) => id);
    return { items: await site.findMany(alerts, ids) };
  }),
];
