import { setImmediate as letOthersRun } from 'node:timers/promises';
import { missedBy, resume, timesToKeep } from '@icm/domain/early-warning/checkpoints';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { readSeriesFrom } from '../readings/series';
import { alertChanges, alertsInQuestion, saveAlertChanges, type AlertChanges } from './findings';
import { forecastChanges, saveForecastChanges, type ForecastChange } from './forecasts';
import { loadMachines } from './machines';
import { enqueue, isOfAssets, ticketsOf, type Errand } from './queue';

const readingsAtOnce = 40_000;

/** What one pass over an asset's readings came to. */
interface Pass {
  assetId: string;
  ticket: string;
  /** Set when the asset needs another pass. */
  again?: Errand;
  checkpoints?: { at: number; json: string }[];
  droppedTimes?: number[];
  alerts?: AlertChanges;
  forecasts?: ForecastChange[];
}

async function workOut(site: SiteReader, assetIds: string[]) {
  const tickets = await ticketsOf(site, assetIds);
  const machines = await loadMachines(site, assetIds);
  const known = await alertsInQuestion(site, machines);
  const starts = machines.flatMap(({ points, plan, checkpoint }) =>
    points.map(({ id }) => {
      const taken = checkpoint.taken[id];
      return { pointId: id, from: taken === undefined ? plan.learnFrom : taken + 1 };
    }),
  );
  const limit = Math.ceil(readingsAtOnce / Math.max(4, starts.length));
  const series = await readSeriesFrom(site, starts, limit);

  const passes: Pass[] = [];
  for (const machine of machines) {
    const { assetId, points, plan, checkpoint, checkpointTimes } = machine;
    const queued = tickets.get(assetId);
    if (!queued) continue;
    const pass = { assetId, ticket: queued.ticket };
    const untaken = new Map(points.map(({ id }) => [id, series.get(id) ?? []]));
    const redoFrom = missedBy(checkpoint, untaken);
    if (redoFrom !== null) {
      passes.push({ ...pass, again: { assetId, redoFrom } });
      continue;
    }

    const forecastUntil = queued.forecast_again ? {} : { ...checkpoint.taken };
    const { ended, saved, isCaughtUp } = resume(checkpoint, plan, untaken, limit);
    const kept = timesToKeep([...checkpointTimes, ...saved.map(({ at }) => at)]);
    passes.push({
      ...pass,
      checkpoints: saved,
      droppedTimes: checkpointTimes.filter((at) => !kept.has(at)),
      alerts: await alertChanges(site, machine, known.get(assetId) ?? [], { ended, isCaughtUp }),
      ...(isCaughtUp
        ? { forecasts: await forecastChanges(site, machine, forecastUntil) }
        : { again: { assetId, forecastAgain: true } }),
    });
    await letOthersRun();
  }
  const readings = [...series.values()].reduce((count, { length }) => count + length, 0);
  return { passes, readings };
}

function saveCheckpoints(site: SiteWriter, passes: Pass[]) {
  const dropped = passes.flatMap(({ assetId, droppedTimes = [] }) =>
    droppedTimes.map((at) => ({ assetId, at })),
  );
  const added = passes.flatMap(({ assetId, checkpoints = [] }) =>
    checkpoints.map((checkpoint) => ({ assetId, ...checkpoint })),
  );
  site.send(sql`
    delete from detector_checkpoints as stored
    using jsonb_to_recordset(${JSON.stringify(dropped)}::jsonb) as dropped ("assetId" uuid, at bigint)
    where site_id = ${site.id} and ${isOfAssets(dropped.map(({ assetId }) => assetId))}
      and asset_id = "assetId" and stored.at = dropped.at`);
  site.send(sql`
    insert into detector_checkpoints (site_id, asset_id, at, json)
    select ${site.id}, * from jsonb_to_recordset(${JSON.stringify(added)}::jsonb)
      as added ("assetId" uuid, at bigint, json text)`);
}

async function save(site: SiteWriter, all: Pass[]) {
  const tickets = await ticketsOf(
    site,
    all.map(({ assetId }) => assetId),
  );
  const passes = all.filter(({ assetId, ticket }) => tickets.get(assetId)?.ticket === ticket);
  saveCheckpoints(site, passes);
  await saveAlertChanges(
    site,
    passes.flatMap(({ alerts }) => alerts ?? []),
  );
  await saveForecastChanges(
    site,
    passes.flatMap(({ forecasts }) => forecasts ?? []),
  );
  await enqueue(
    site,
    passes.flatMap(({ again }) => again ?? []),
  );
  const done = passes.flatMap(({ assetId, again }) => (again ? [] : assetId));
  await site.deleteFrom('analysis_queue').where(isOfAssets(done)).execute();
}

/**
 * Takes queued assets through their next readings, from one snapshot and outside the site's lock,
 * then stores states and findings together. Returns how many readings that took.
 */
export async function analyse(access: SiteAccess, assetIds: string[]): Promise<number> {
  const { passes, readings } = await access.read((site) => workOut(site, assetIds));
  await access.write((site) => save(site, passes));
  return readings;
}
