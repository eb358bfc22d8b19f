import { alerts } from '@icm/domain/alerts/alert';
import { hasReached, judgeLate, judgeNewest } from '@icm/domain/alerts/lifecycle';
import { heldBackSince } from '@icm/domain/alerts/on-delay';
import { groupBy } from '@icm/domain/lists/group-by';
import { breachOf, type Breach } from '@icm/domain/points/limits';
import type { ManualReading } from '@icm/domain/readings/reading';
import { toInstant } from '@icm/domain/time/durations';
import { sql, type RawBuilder } from 'kysely';
import { columnsOf } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { uuids } from '../readings/binary-arrays';
import { isLate, LimitLedger, type Arrival, type LimitAlert } from './limit-ledger';
import { clearAlerts } from './store';

const alertColumns = sql`${columnsOf(alerts)}, watch, covers_from`;

const pointIdOf = ({ point }: Arrival) => point.id;

const alertsOn = (site: SiteWriter, pointIds: string[], condition: RawBuilder<unknown>) =>
  site.query(sql<LimitAlert>`
    select ${alertColumns} from alerts
    where site_id = ${site.id} and point_id = any(${uuids(pointIds)})
      and ${condition}`);

/** The cleared alerts that may have stood at the time of a late breach. */
async function clearedAround(site: SiteWriter, arrivals: Arrival[]) {
  const late = arrivals.filter((one) => isLate(one) && breachOf(one.value, one.point));
  if (late.length === 0) return [];
  const times = late.map(({ at }) => at);
  return alertsOn(
    site,
    late.map(pointIdOf),
    sql`ended_at >= ${toInstant(Math.min(...times))}
      and covers_from <= ${toInstant(Math.max(...times))}`,
  );
}

function covers({ watch, covers_from, ended_at }: LimitAlert, at: number, breach: Breach) {
  if (!watch || !covers_from || !hasReached(watch, breach)) return false;
  return at >= Date.parse(covers_from) && (!ended_at || at <= Date.parse(ended_at));
}

function verdictOn(arrival: Arrival, ledger: LimitLedger) {
  const { point, feed, at, value } = arrival;
  const watch = ledger.watchOf(point.id);
  if (isLate(arrival)) {
    const breach = breachOf(value, point);
    if (!breach) return null;
    const wasCovered = ledger.alertsOf(point.id).some((alert) => covers(alert, at, breach));
    return judgeLate(watch, breach, wasCovered);
  }
  if (feed) {
    feed.breach_since = watch ? null : heldBackSince(feed.breach_since, arrival, point);
    feed.breach_heard_at = feed.breach_since === null ? null : feed.last_seen;
    if (feed.breach_since !== null) return null;
  }
  return judgeNewest(watch, value, point);
}

export const unclearedOn = (site: SiteWriter, pointIds: string[]) =>
  alertsOn(site, pointIds, sql`cleared_at is null`);

/**
 * Raises, escalates and clears limit alerts for readings in the order that they came. Feeds can
 * change, so save them afterwards. Pass the points' `uncleared` alerts if they are at hand.
 */
export async function judgeReadings(
  site: SiteWriter,
  arrivals: Arrival[],
  uncleared?: LimitAlert[],
) {
  if (arrivals.length === 0) return;
  const active = uncleared ?? (await unclearedOn(site, arrivals.map(pointIdOf)));
  const known = [...active, ...(await clearedAround(site, arrivals))];
  const limitAlerts = known.filter(({ kind }) => kind === 'limit');
  const ledger = new LimitLedger(
    site,
    groupBy(limitAlerts, ({ point_id }) => point_id),
  );
  for (const arrival of arrivals) {
    const verdict = verdictOn(arrival, ledger);
    if (verdict) ledger.apply(arrival, verdict);
  }
  await ledger.save();
}

/** Clears the alert that rests on nothing but a reading which has now been voided. */
export async function withdrawAlertOf(site: SiteWriter, voided: ManualReading) {
  const raisedByIt = await alertsOn(
    site,
    [voided.point_id],
    sql`cleared_at is null and kind = 'limit' and sensor_id is null
      and taken_at = ${voided.taken_at} and value = ${voided.value}`,
  );
  for (const alert of raisedByIt.filter(({ watch }) => !watch?.confirmed)) {
    await clearAlerts(site, [alert], { note: 'Its reading was corrected.' });
    await site
      .updateTable('alerts')
      .set({ covers_from: null })
      .where('id', '=', alert.id)
      .execute();
  }
}
