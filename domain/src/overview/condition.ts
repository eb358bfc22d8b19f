import { severitySchema, type Alert } from '../alerts/alert';
import type { Asset } from '../assets/asset';
import type { AssetTree } from '../assets/tree';
import { groupBy } from '../lists/group-by';
import type { Point } from '../points/point';
import type { LatestValue } from '../readings/latest';
import { day } from '../time/durations';

/** Worst first. */
export const assetConditions = [...severitySchema.options, 'no_data', 'normal'] as const;
export type AssetCondition = (typeof assetConditions)[number];

const rankOf = (condition: AssetCondition) => assetConditions.indexOf(condition);

/** A weekly round that is walked a day late still counts. */
export const recentForMs = 8 * day;

/** A silent sensor's last value says nothing about now, so then only a person's reading counts. */
export function hasRecentData(
  latest: LatestValue | undefined,
  sensors: 'none' | 'silent' | 'reporting',
  now: number,
) {
  const newest = sensors === 'silent' ? latest?.manual : latest;
  return sensors === 'reporting' || now - (newest?.at ?? -Infinity) <= recentForMs;
}

/** What ranks a place or a concern: its condition, and then how critical the asset is. */
export interface Standing {
  condition: AssetCondition;
  criticality: number;
}

export const mostPressingFirst = (a: Standing, b: Standing) =>
  rankOf(a.condition) - rankOf(b.condition) || b.criticality - a.criticality;

/** The worst of an asset and everything inside it. Only assets that have points are counted. */
export interface Rollup extends Standing {
  counts: Partial<Record<AssetCondition, number>>;
  total: number;
}

/** An active alert, or an asset with no recent data. */
export interface Concern extends Standing {
  id: string;
  asset: Asset;
  pointId: string;
  alert?: Alert;
}

interface Plant {
  tree: AssetTree;
  points: readonly Point[];
  /** Worst first, and then newest first. */
  activeAlerts: readonly Alert[];
  isRecent: (point: Point) => boolean;
}

function merged(a: Rollup | undefined, b: Rollup): Rollup {
  if (!a) return b;
  const counts = { ...a.counts };
  for (const condition of assetConditions) {
    const count = b.counts[condition];
    if (count) counts[condition] = (counts[condition] ?? 0) + count;
  }
  const { condition, criticality } = mostPressingFirst(a, b) <= 0 ? a : b;
  return { condition, criticality, counts, total: a.total + b.total };
}

/** An asset with no point on or inside it has no rollup: nothing is known of it. */
export function plantCondition({ tree, points, activeAlerts, isRecent }: Plant) {
  const pointsOf = groupBy(points, ({ asset_id }) => asset_id);
  const alertsOf = groupBy(activeAlerts, ({ asset_id }) => asset_id);
  const rollups = new Map<string, Rollup>();
  const concerns: Concern[] = [];
  const add = (id: string, rollup: Rollup) => rollups.set(id, merged(rollups.get(id), rollup));

  // Backwards, so that whatever is inside an asset comes before it.
  for (const { asset } of tree.rows(() => true).reverse()) {
    const [own = [], alerts = []] = [pointsOf.get(asset.id), alertsOf.get(asset.id)];
    const criticality = asset.criticality ?? 0;
    if (own[0]) {
      const condition = alerts[0]?.severity ?? (own.some(isRecent) ? 'normal' : 'no_data');
      add(asset.id, { condition, criticality, counts: { [condition]: 1 }, total: 1 });
      if (condition === 'no_data')
        concerns.push({ id: asset.id, asset, pointId: own[0].id, condition, criticality });
    }
    for (const alert of alerts) {
      const { id, point_id: pointId, severity: condition } = alert;
      concerns.push({ id, asset, pointId, alert, condition, criticality });
    }
    const [rollup, parent] = [rollups.get(asset.id), tree.parentOf(asset)];
    if (rollup && parent) add(parent.id, rollup);
  }

  const raisedAt = ({ alert }: Concern) => (alert ? Date.parse(alert.raised_at) : 0);
  concerns.reverse().sort((a, b) => mostPressingFirst(a, b) || raisedAt(b) - raisedAt(a));
  return { rollups, concerns };
}

/** Such as "2 of 24 need attention". */
export function describeRollup({ counts, total }: Rollup): string {
  const { alarm = 0, warning = 0, early_warning = 0, stale = 0, no_data = 0 } = counts;
  const [abnormal, silent] = [alarm + warning + early_warning, stale + no_data];
  if (abnormal > 0) return `${abnormal} of ${total} ${abnormal === 1 ? 'needs' : 'need'} attention`;
  if (silent > 0) return `${silent} of ${total} ${silent === 1 ? 'has' : 'have'} no data`;
  return total === 1 ? 'Normal' : `All ${total} normal`;
}
