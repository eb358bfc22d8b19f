import { alerts } from '@icm/domain/alerts/alert';
import { isActive } from '@icm/domain/alerts/status';
import { assets } from '@icm/domain/assets/asset';
import { baselines, healthySpanError, type Baseline } from '@icm/domain/early-warning/baseline';
import { acceptAsNormal, getLearning, setBaseline } from '@icm/domain/early-warning/commands';
import { findingOf } from '@icm/domain/early-warning/finding';
import { progressOf } from '@icm/domain/early-warning/progress';
import { points } from '@icm/domain/points/point';
import { notAnEarlyWarning } from '@icm/domain/problems/early-warning';
import { invalidField } from '@icm/domain/problems/general';
import { furthestAhead } from '@icm/domain/readings/ingest';
import { toInstant } from '@icm/domain/time/durations';
import type { Patch, SiteWriter } from '../../db/site-writer';
import { onCommand, onQuery } from '../../http/handlers';
import { activeAlerts } from '../alerts/store';
import { closeFindings } from './findings';
import { loadMachines, newestTimes } from './machines';
import { enqueue, fromTheStart, ticketsOf } from './queue';

async function saveBaseline(site: SiteWriter, patch: Patch<Baseline>) {
  const exists = await site.find(baselines, patch.id);
  return exists ? site.update(baselines, patch) : site.insert(baselines, patch);
}

async function check(site: SiteWriter, baseline: Patch<Baseline>) {
  const { id, learn_from, running_point_id } = baseline;
  const error = healthySpanError(baseline);
  if (error) throw invalidField(error.field, error.message);
  if (learn_from && Date.parse(learn_from) > Date.parse(site.now) + furthestAhead) {
    throw invalidField('learn_from', 'The healthy span cannot begin in the future.');
  }
  if (!running_point_id) return;
  const point = await site.getLive(points, running_point_id, 'running_point_id');
  if (point.asset_id !== id) {
    throw invalidField('running_point_id', 'Choose one of this asset’s own points.');
  }
}

export const baselineRoutes = [
  onQuery(getLearning, async (site, { id }) => {
    await site.get(assets, id);
    const machines = await loadMachines(site, [id]);
    const followed = machines.find(({ plan }) => plan.running);
    return {
      catching_up: (await ticketsOf(site, [id])).size > 0,
      running: followed ? followed.checkpoint.state.runningSince !== null : null,
      points: machines.flatMap(({ checkpoint, plan }) =>
        checkpoint.state.points.map((point) => progressOf(point, plan)),
      ),
    };
  }),

  onCommand(setBaseline, async (site, edit) => {
    await site.getLive(assets, edit.id);
    const before = await site.find(baselines, edit.id);
    await check(site, { ...before, ...edit });
    const isNewSpan = (['learn_from', 'learn_until'] as const).some(
      (end) => edit[end] !== undefined && edit[end] !== (before?.[end] ?? null),
    );
    const baseline = await saveBaseline(site, {
      ...edit,
      ...(isNewSpan && { relearn_after: null }),
    });

    const active = await activeAlerts(site, 'asset_id', [edit.id], 'early_warning');
    const outdated = active.filter(({ began_at }) => began_at < (baseline.learn_from ?? ''));
    await closeFindings(site, outdated, 'relearned');
    await enqueue(site, [{ assetId: edit.id, redoFrom: fromTheStart, forecastAgain: true }]);
    return baseline;
  }),

  onCommand(acceptAsNormal, async (site, { id }) => {
    const alert = await site.get(alerts, id);
    const finding = findingOf(alert);
    if (!finding) throw notAnEarlyWarning();
    if (!isActive(alert)) return alert;

    const newest = await newestTimes(
      site,
      finding.points.map(({ point_id }) => point_id),
    );
    const relearn_after = { ...(await site.find(baselines, alert.asset_id))?.relearn_after };
    for (const [pointId, at] of newest) relearn_after[pointId] = toInstant(at);
    await saveBaseline(site, { id: alert.asset_id, relearn_after });
    await enqueue(site, [{ assetId: alert.asset_id, forecastAgain: true }]);
    return (await closeFindings(site, [alert], 'accepted'))[0] ?? alert;
  }),
];
