import { exportKind, exportSite } from '@icm/domain/exports/commands';
import { importKindNames } from '@icm/domain/imports/kinds';
import { siteDateOf } from '@icm/domain/time/site-time';
import type { Feature } from '../../feature';
import { onMemberCall } from '../../http/handlers';
import { FileAnswer } from '../../http/route';
import type { Source } from '../../sync/source';
import { siteArchive } from './site-archive';
import { spreadsheetOf, templateOf } from './spreadsheets';

export const exportsFeature = (sources: Source[]): Feature => ({
  routes: [
    ...importKindNames.map((kind) =>
      onMemberCall(exportKind[kind], async ({ site }, { template }) =>
        template ? templateOf(kind) : spreadsheetOf(site, kind),
      ),
    ),

    onMemberCall(exportSite, async ({ site, services }) => {
      const now = services.clock.now();
      const today = siteDateOf(now, await site.read((reader) => reader.timezone()));
      const archive = siteArchive(
        site,
        sources.map(({ collection }) => collection),
        new Date(now),
      );
      return new FileAnswer(`site-${today}.zip`, 'application/zip', archive);
    }),
  ],
});
