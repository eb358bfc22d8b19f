import { isDeepStrictEqual } from 'node:util';
import { alerts, type Alert } from '@icm/domain/alerts/alert';
import type { Verdict, Watch } from '@icm/domain/alerts/lifecycle';
import { reopened } from '@icm/domain/alerts/status';
import type { Breach } from '@icm/domain/points/limits';
import type { Point } from '@icm/domain/points/point';
import type { Sample } from '@icm/domain/readings/reading';
import { toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteWriter } from '../../db/site-writer';
import type { Feed } from '../readings/tables';
import { insertAlerts, newAlert } from './store';
import type { LimitState } from './tables';
import { addToTimelines, eventShowing, type NewEvent } from './timeline';

export type LimitAlert = Alert & LimitState;

/** A stored reading, to be judged. */
export interface Arrival extends Sample {
  point: Point;
  /** The sensor's feed. Null when a person took the reading. */
  feed: Feed | null;
  /** The time of the point's newest reading before this one came. */
  newestBefore: number;
  /** How long no newer reading has followed it. */
  stoodForMs?: number;
}

export const isLate = ({ at, newestBefore }: Arrival) => at < newestBefore;

const triggerOf = (arrival: Arrival, { side, limit }: Breach) => ({
  side,
  limit,
  value: arrival.value,
  taken_at: toInstant(arrival.at),
  delayed: isLate(arrival),
  sensor_id: arrival.feed?.source_id ?? null,
});

/** Applies a run of verdicts to limit alerts in memory, and then saves the outcome at once. */
export class LimitLedger {
  private readonly active = new Map<string, LimitAlert>();
  private readonly raised = new Set<LimitAlert>();
  private readonly revised = new Set<LimitAlert>();
  private readonly watches = new Map<string, Watch>();
  private readonly events: NewEvent[] = [];

  /** `known` has each point's uncleared alert, and cleared ones that a late breach may fall in. */
  constructor(
    private readonly site: SiteWriter,
    private readonly known: Map<string, LimitAlert[]>,
  ) {
    for (const alert of [...known.values()].flat()) {
      if (!alert.cleared_at) this.active.set(alert.point_id, alert);
    }
  }

  alertsOf(pointId: string) {
    return this.known.get(pointId) ?? [];
  }

  watchOf(pointId: string) {
    return this.active.get(pointId)?.watch ?? null;
  }

  apply(arrival: Arrival, verdict: Verdict) {
    const alert = this.active.get(arrival.point.id);
    if (verdict.change === 'raised') return this.raise(arrival, verdict.breach, verdict.watch);
    if (!alert) return;

    if (!this.raised.has(alert) && !isDeepStrictEqual(alert.watch, verdict.watch)) {
      this.watches.set(alert.id, verdict.watch);
    }
    alert.watch = verdict.watch;
    if (verdict.change === 'escalated') this.escalate(alert, arrival, verdict.breach);
    if (verdict.change === 'cleared') this.clear(alert, arrival);
  }

  async save() {
    const { site, watches } = this;
    // Cleared alerts go first, to make way for their points' next ones.
    await site.updateMany(alerts, [...this.revised]);
    await insertAlerts(site, [...this.raised]);
    addToTimelines(site, this.events);
    if (watches.size === 0) return;
    site.send(sql`
      update alerts set watch = ${JSON.stringify(Object.fromEntries(watches))}::jsonb -> id::text
      where site_id = ${site.id} and id = any(${[...watches.keys()]}::uuid[])`);
  }

  private raise(arrival: Arrival, breach: Breach, watch: Watch) {
    const { point, at, newestBefore } = arrival;
    const alert = {
      ...newAlert(this.site, {
        ...triggerOf(arrival, breach),
        kind: 'limit',
        severity: breach.severity,
        asset_id: point.asset_id,
        point_id: point.id,
        began_at: toInstant(at),
      }),
      watch,
      // A delayed alert says nothing of the time between its reading and its raising.
      covers_from: toInstant(Math.max(at, newestBefore)),
    };
    this.active.set(point.id, alert);
    this.known.set(point.id, [...this.alertsOf(point.id), alert]);
    this.raised.add(alert);
    this.events.push(eventShowing('raised', alert));
  }

  private escalate(alert: LimitAlert, arrival: Arrival, breach: Breach) {
    this.revise(alert, {
      ...triggerOf(arrival, breach),
      ...reopened(alert, this.site.now),
      severity: alert.severity === 'alarm' ? 'alarm' : breach.severity,
    });
    this.events.push({ ...eventShowing('escalated', alert), severity: breach.severity });
  }

  private clear(alert: LimitAlert, { at, value }: Arrival) {
    const taken_at = toInstant(at);
    this.revise(alert, { cleared_at: this.site.now, ended_at: taken_at });
    this.active.delete(alert.point_id);
    this.events.push({ alert_id: alert.id, type: 'cleared', value, taken_at });
  }

  private revise(alert: LimitAlert, fields: Partial<Alert>) {
    Object.assign(alert, fields);
    if (!this.raised.has(alert)) this.revised.add(alert);
  }
}
