import type { ImportReport } from '@icm/domain/imports/report';
import { fileRefused } from '@icm/domain/problems/imports';
import type { SiteReader } from '../../db/site-reader';
import type { Job } from './job';
import { planImport, versionFor } from './plan';
import type { RecordKind } from './record-kind';
import { rehearse } from './rehearsal';
import { readSheet } from './sheet';
import { writeAll, writesFor } from './writes';

/** After these, the plan is made under the lock, or a busy site could put an import off for ever. */
const triesOutsideLock = 3;

class PlanOutdated extends Error {}

/**
 * Imports all of a file or none of it. The plan and its statements are made outside the site's
 * lock, and made again if the records that they rest on have changed by the time that it is held.
 */
export async function importRecords(
  job: Job,
  kind: RecordKind,
  timezone: string,
): Promise<ImportReport> {
  const { call, options } = job;
  const sheet = await readSheet(job, kind, timezone);

  async function planFor(site: SiteReader) {
    const plan = await planImport(site, sheet, job);
    if (plan.report.errors.length > 0) throw fileRefused(plan.report);
    return plan;
  }

  for (let tries = 1; ; tries++) {
    const early = tries <= triesOutsideLock ? await call.site.read(planFor) : undefined;
    if (early) await rehearse(call.site, sheet, early);
    if (early && options.dry_run) return early.report;
    const ready = early && (await writesFor(kind, early));
    job.showProgress(0.5);
    try {
      return await call.commit(async (site) => {
        const plan = early ?? (await planFor(site));
        if (plan.version !== (await versionFor(site, kind))) throw new PlanOutdated();
        const writes = ready ?? (await writesFor(kind, plan));
        await writeAll(site, writes, (done) => job.showProgress(0.5 + done / 2));
        return plan.report;
      });
    } catch (error) {
      if (!(error instanceof PlanOutdated)) throw error;
    }
  }
}
