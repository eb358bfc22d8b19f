import type { Alert } from '../alerts/alert';
import { isActive, isNotSeen, worstFirst } from '../alerts/status';
import { isLive } from '../api/collection';
import type { Asset } from '../assets/asset';
import { findingSchema } from '../forms/rules';
import type { Point } from '../points/point';
import { findingsIn, skipsIn } from '../review/exceptions';
import type { Round } from '../rounds/round';
import { closesAt, isOverdue } from '../rounds/timing';
import type { Route } from '../routes/route';
import type { Submission } from '../submissions/submission';
import { byUrgency } from '../work-orders/rules';
import type { WorkOrder } from '../work-orders/work-order';
import type { Shift } from './rules';
import { mostListed, type Summary, type SummaryItem } from './summary';

/** What a summary is made from. The lists may hold more than belongs to the shift. */
export interface PlantRecords {
  alerts: readonly Alert[];
  rounds: readonly Round[];
  submissions: readonly Submission[];
  workOrders: readonly WorkOrder[];
  assetOf: (id: string) => Asset | undefined;
  pointOf: (id: string) => Point | undefined;
  routeOf: (id: string) => Route | undefined;
}

/** Offline work can arrive after its shift's handover, so the next one looks back over that too. */
export const lookBackTo = ({ previous, since }: Shift) => previous?.since ?? since;

function newsFilter(shift: Shift) {
  const [from, until] = [Date.parse(lookBackTo(shift)), Date.parse(shift.until)];
  const parts = shift.previous ? Object.values(shift.previous.summary) : [];
  const told = new Set(parts.flatMap(({ items }) => items.map(({ id }) => id)));
  return (id: string, at: number) => at > from && at <= until && !told.has(id);
}

const listed = <Item>(items: Item[]) => ({
  items: items.slice(0, mostListed),
  left_out: Math.max(0, items.length - mostListed),
});

function alertItems({ alerts, assetOf, pointOf }: PlantRecords): SummaryItem<'alerts'>[] {
  const active = alerts.filter(isActive).sort(worstFirst);
  return [...active, ...alerts.filter(isNotSeen).sort(worstFirst)].map((alert) => ({
    id: alert.id,
    severity: alert.severity,
    revision: alert.revision,
    value: alert.value,
    raised_at: alert.raised_at,
    acked_at: alert.acked_at,
    cleared_at: alert.cleared_at,
    shelved_until: alert.shelved_until,
    asset_name: assetOf(alert.asset_id)?.name ?? '',
    point_name: pointOf(alert.point_id)?.name ?? '',
    unit: pointOf(alert.point_id)?.unit ?? '',
  }));
}

const findingItems = (submission: Submission): SummaryItem<'findings'>[] =>
  findingsIn(submission).map(({ assetName, finding, answer: { label, value, unit, comment } }) => ({
    id: submission.id,
    asset_name: assetName,
    label,
    value,
    unit,
    comment,
    finding,
  }));

const rankOf = ({ finding }: SummaryItem<'findings'>) => findingSchema.options.indexOf(finding);

const skipItems = ({ id, route_name, stops }: Submission): SummaryItem<'skips'>[] =>
  skipsIn({ stops }).map(({ asset_name, skip_reason }) => ({
    id,
    route_name,
    asset_name,
    skip_reason,
  }));

export function summarise(records: PlantRecords, shift: Shift): Summary {
  const isNews = newsFilter(shift);
  const wasNotDone = (round: Round) =>
    round.status === 'cancelled'
      ? round.schedule_id !== null && isNews(round.id, Date.parse(round.due_at))
      : isOverdue(round, Date.parse(shift.until)) && isNews(round.id, closesAt(round));

  const submissions = records.submissions
    .filter(({ id, submitted_at }) => isNews(id, Date.parse(submitted_at)))
    .sort((a, b) => Date.parse(b.submitted_at) - Date.parse(a.submitted_at));
  const rounds = records.rounds
    .filter((round) => isLive(round) && wasNotDone(round))
    .sort((a, b) => Date.parse(b.due_at) - Date.parse(a.due_at))
    .map(({ id, route_id, due_at, cancel_reason }) => ({
      id,
      route_name: records.routeOf(route_id)?.name ?? '',
      due_at,
      cancel_reason,
    }));
  const requests = records.workOrders
    .filter((order) => order.is_request && isNews(order.id, Date.parse(order.created_at)))
    .sort(byUrgency)
    .map(({ id, number, title, priority, status, asset_id }) => ({
      id,
      number,
      title,
      priority,
      status,
      asset_name: records.assetOf(asset_id)?.name ?? '',
    }));

  return {
    alerts: listed(alertItems(records)),
    findings: listed(submissions.flatMap(findingItems).sort((a, b) => rankOf(a) - rankOf(b))),
    rounds: listed(rounds),
    skips: listed(submissions.flatMap(skipItems)),
    requests: listed(requests),
  };
}
