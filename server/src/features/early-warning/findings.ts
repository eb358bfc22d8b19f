import { alerts, type Alert } from '@icm/domain/alerts/alert';
import { isActive, reopened } from '@icm/domain/alerts/status';
import type { Plan, Warning } from '@icm/domain/early-warning/detector-state';
import { explainFinding } from '@icm/domain/early-warning/explanation';
import {
  endOf,
  findingFrom,
  findingOf,
  newsIn,
  outcomeNotes,
  pairWithAlerts,
  type Outcome,
} from '@icm/domain/early-warning/finding';
import { groupBy } from '@icm/domain/lists/group-by';
import { toInstant } from '@icm/domain/time/durations';
import { displayUnit } from '@icm/domain/units/units';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { clearAlerts, newAlert, raiseAlerts } from '../alerts/store';
import { addToTimelines, eventShowing } from '../alerts/timeline';
import { importSource } from '../readings/feeds';
import { newestTimes, type Machine } from './machines';
import { isOfAssets } from './queue';

type Fields = NonNullable<ReturnType<typeof alertFields>>;

export interface AlertChanges {
  withdrawn: Alert[];
  revised: { alert: Alert; fields: Fields }[];
  raised: Fields[];
}

/** What ended before a machine last began to learn was judged by another normal, and stands. */
const lastFreshStart = ({ learnFrom = -Infinity, relearnAfter = {} }: Plan) =>
  Math.max(learnFrom, ...Object.values(relearnAfter));

function decidedUntil({ plan, checkpoint: { state } }: Machine) {
  return Math.max(lastFreshStart(plan), state.warning?.raisedAt ?? state.at ?? -Infinity);
}

function isInQuestion(alert: Alert, machine: Machine): boolean {
  if (isActive(alert)) return true;
  const endedByReadings =
    findingOf(alert)?.outcome === null && machine.points.some(({ id }) => id === alert.point_id);
  return endedByReadings && endOf(alert) > decidedUntil(machine);
}

/** Each machine's alerts that the readings after its checkpoint could confirm, move or refute. */
export async function alertsInQuestion(site: SiteReader, machines: Machine[]) {
  const earliest = Math.min(...machines.map(decidedUntil));
  const recent = await site.where(
    alerts,
    sql`kind = 'early_warning' and ${isOfAssets(machines.map(({ assetId }) => assetId))}
      and (ended_at is null or ended_at > to_timestamp(${earliest}::float8 / 1000))`,
    sql`order by began_at`,
  );
  const byAsset = groupBy(recent, ({ asset_id }) => asset_id);
  return new Map(
    machines.map((machine) => [
      machine.assetId,
      byAsset.get(machine.assetId)?.filter((alert) => isInQuestion(alert, machine)),
    ]),
  );
}

function alertFields(warning: Warning, { assetId, points }: Machine, timezone: string) {
  const details = findingFrom(warning);
  const [leader] = details.points;
  const point = points.find(({ id }) => id === leader?.point_id);
  if (!leader || !point) return null;
  const unit = displayUnit(point.unit, 'as_recorded');
  const began = toInstant(warning.raisedAt);
  const ended = warning.clearedAt === null ? null : toInstant(warning.clearedAt);
  return {
    asset_id: assetId,
    point_id: point.id,
    value: leader.settled ? leader.peak : leader.level,
    message: explainFinding(leader, details, { name: point.name, unit, timezone }),
    details,
    taken_at: began,
    raised_at: began,
    began_at: began,
    cleared_at: ended,
    ended_at: ended,
  };
}

/** What makes the `known` alerts agree with the warnings that a machine has just been through. */
export async function alertChanges(
  site: SiteReader,
  machine: Machine,
  known: Alert[],
  { ended, isCaughtUp }: { ended: Warning[]; isCaughtUp: boolean },
): Promise<AlertChanges> {
  const { warning: ongoing, at } = machine.checkpoint.state;
  const warnings = ended.filter(({ clearedAt }) => (clearedAt ?? 0) > lastFreshStart(machine.plan));
  if (ongoing && isCaughtUp) warnings.push(ongoing);

  const { pairs, unpaired } = pairWithAlerts(warnings, known);
  const withdrawn = unpaired.filter((alert) => isCaughtUp || endOf(alert) <= decidedUntil(machine));
  const changes: AlertChanges = { withdrawn, revised: [], raised: [] };
  if (pairs.length === 0) return changes;

  const timezone = await site.timezone();
  const imports = await newestTimes(
    site,
    machine.points.map(({ id }) => id),
    importSource,
  );
  const importedUntil = Math.max(...imports.values());
  for (const { warning, alert } of pairs) {
    const fields = alertFields(warning, machine, timezone);
    if (!fields) continue;
    if (alert) changes.revised.push({ alert, fields });
    // Imported history teaches, but only a live reading raises an alert.
    else if ((warning.clearedAt ?? at ?? 0) > importedUntil) changes.raised.push(fields);
  }
  return changes;
}

/** Ends early warnings for a reason other than the readings' return to normal. */
export async function closeFindings(site: SiteWriter, closing: Alert[], outcome: Outcome) {
  if (closing.length === 0) return [];
  await clearAlerts(site, closing.filter(isActive), { note: outcomeNotes[outcome] });
  return site.updateMany(
    alerts,
    closing.map(({ id, details }) => ({ id, details: { ...details, outcome } })),
  );
}

async function revise(site: SiteWriter, revised: AlertChanges['revised']) {
  for (const { alert, fields } of revised) {
    if (isActive(alert) && fields.cleared_at)
      await clearAlerts(site, [alert], { at: fields.cleared_at });
  }
  await site.updateMany(
    alerts,
    revised.map(({ alert, fields }) => ({
      ...fields,
      ...(newsIn(alert, fields) && reopened(alert, site.now)),
      id: alert.id,
    })),
  );
  const events = revised.flatMap(({ alert, fields }) => {
    const news = newsIn(alert, fields);
    return news ? eventShowing(news, { ...alert, ...fields }) : [];
  });
  addToTimelines(site, events);
}

export async function saveAlertChanges(site: SiteWriter, changes: AlertChanges[]) {
  // An asset may have only one uncleared early warning, so all that end go first.
  await closeFindings(
    site,
    changes.flatMap(({ withdrawn }) => withdrawn),
    'withdrawn',
  );
  await revise(
    site,
    changes.flatMap(({ revised }) => revised),
  );

  const raised = changes.flatMap((change) => change.raised);
  await raiseAlerts(
    site,
    raised.map((fields) =>
      newAlert(site, { ...fields, kind: 'early_warning', severity: 'early_warning' }),
    ),
  );
}
