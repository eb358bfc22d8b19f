import { assets } from '@icm/domain/assets/asset';
import { importFile, importProgressed } from '@icm/domain/imports/commands';
import { importKindNames, type ImportKind } from '@icm/domain/imports/kinds';
import { Problem } from '@icm/domain/problems/problem';
import { KeyedQueue } from '../../db/keyed-queue';
import type { FeatureFactory } from '../../feature';
import { onMemberCall } from '../../http/handlers';
import { importRecords } from './import-records';
import type { Job } from './job';
import { recordKinds } from './kinds/index';
import { progressReporter } from './progress';
import { importReadings } from './history/import-readings';
import { withUpload } from './upload';

async function run(kind: ImportKind, job: Job) {
  const { call, options, layout } = job;
  const timezone = await call.site.read(async (site) => {
    if (options.asset_id) await site.getLive(assets, options.asset_id, 'asset_id');
    return site.timezone();
  });
  try {
    const report = await (kind === 'readings'
      ? importReadings(job, timezone)
      : importRecords(job, recordKinds[kind], timezone));
    return { ...report, ...layout };
  } catch (error) {
    // Only a preview says what the other rows would have done.
    const counts = options.dry_run ? {} : { created: 0, updated: 0 };
    if (error instanceof Problem) Object.assign(error.document, layout, counts);
    throw error;
  }
}

export const importsFeature: FeatureFactory = ({ bus, sockets }) => {
  bus.on(importProgressed, (data, siteId) => sockets.broadcast(siteId, importProgressed, data));
  /** One file at a time for each site, which bounds the disk and memory that a site can take. */
  const turns = new KeyedQueue();

  return {
    routes: importKindNames.map((kind) =>
      onMemberCall(importFile[kind], (call, options) => {
        const { raw, routeOptions } = call.request;
        const showProgress = progressReporter(call, options.progress_id);
        return turns.run(call.site.id, () =>
          withUpload(raw, routeOptions.bodyLimit, (path) =>
            run(kind, { call, path, options, layout: {}, showProgress }),
          ),
        );
      }),
    ),
  };
};
