import { baselines } from '@icm/domain/early-warning/baseline';
import { forecasts } from '@icm/domain/early-warning/forecast';
import { points } from '@icm/domain/points/point';
import { sql } from 'kysely';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import type { Dependent, Equipment, FeatureFactory } from '../../feature';
import { source } from '../../sync/source';
import { baselineRoutes } from './baselines';
import { saveForecastChanges } from './forecasts';
import { enqueue, fromTheStart } from './queue';
import { analyseNewReadings } from './sweep';

/** A new limit moves a forecast, and a new name or a deletion changes a finding. */
const reviewedWithPoints = observe(points, (site, changes) =>
  enqueue(
    site,
    changes.flatMap(({ before }) =>
      before ? { assetId: before.asset_id, forecastAgain: true } : [],
    ),
  ),
);

const runningOn = (site: SiteReader, { pointIds }: Equipment) =>
  site.where(baselines, sql`running_point_id = any(${pointIds}::uuid[])`);

const forgottenWithEquipment: Dependent = {
  async describe(site, equipment) {
    const isMissed = !equipment.assetId && (await runningOn(site, equipment)).length > 0;
    return isMissed ? 'Early warning will no longer know when the machine is stopped.' : null;
  },
  async release(site, equipment) {
    const affected = await runningOn(site, equipment);
    await site.updateMany(
      baselines,
      affected.map(({ id }) => ({ id, running_point_id: null })),
    );
    await saveForecastChanges(
      site,
      equipment.pointIds.map((id) => ({ id, forecast: null })),
    );
    if (!equipment.assetId) return;
    await enqueue(site, [{ assetId: equipment.assetId, redoFrom: fromTheStart }]);
  },
};

export const earlyWarningFeature: FeatureFactory = () => ({
  sources: [source(baselines), source(forecasts)],
  routes: baselineRoutes,
  observers: [reviewedWithPoints],
  dependents: [forgottenWithEquipment],
  sweeps: [{ name: 'early warning', lane: 'analysis', run: analyseNewReadings }],
});
