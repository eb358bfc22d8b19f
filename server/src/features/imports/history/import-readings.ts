import { Readable } from 'node:stream';
import { assets } from '@icm/domain/assets/asset';
import { importFile } from '@icm/domain/imports/commands';
import type { ImportReport } from '@icm/domain/imports/report';
import { points } from '@icm/domain/points/point';
import { fileRefused } from '@icm/domain/problems/imports';
import { CellReader } from '../../../tables/cell-reader';
import { importHistory } from '../../readings/import-history';
import { Directory } from '../directory';
import { Findings } from '../findings';
import type { Job, Pass } from '../job';
import { openJobTable } from '../mapping';
import { missingRecords } from '../references';
import { insertionsFor, writeAll } from '../writes';
import { loadsOf, type Load } from './loads';
import { scan, Tally } from './scan';
import { readingHeadings, shapeOf } from './shapes';

/**
 * Checks the whole file and only then stores it, so that a refused file changes nothing. Neither
 * pass holds more than a batch of it.
 */
export async function importReadings(job: Job, timezone: string): Promise<ImportReport> {
  const { call, options, showProgress } = job;
  const table = await openJobTable(job, readingHeadings);
  const shape = shapeOf(job, table);
  const pass: Pass = await call.site.read(async (site) => ({
    options,
    role: call.user.role,
    now: site.now,
    cells: new CellReader(table, options, timezone),
    directory: await Directory.of(site, [assets, points]),
    findings: new Findings(),
  }));

  function reportOf(tally: Tally, created = tally.readings) {
    const report = pass.findings.report({
      created,
      unchanged: tally.readings - created,
      skipped: tally.skipped,
    });
    if (tally.skipped > 0) report.notes.push(tally.describeSkipped());
    return report;
  }

  const checked = new Tally();
  const shareOfChecking = options.dry_run ? 1 : 0.25;
  for await (const { fraction } of scan(table, shape, pass, checked))
    showProgress(fraction * shareOfChecking);
  const preview = reportOf(checked);
  if (preview.errors.length > 0) throw fileRefused(preview);
  pass.cells.settle();
  if (options.dry_run) return preview;

  const author = { userId: call.user.id, action: importFile.readings.name, actedAt: pass.now };
  const missing = await insertionsFor(missingRecords(pass.directory));
  if (missing.length > 0) await call.site.write((site) => writeAll(site, missing), author);

  const stored = new Tally();
  let created = 0;
  // The stream reads the next load while the database takes this one.
  const loads = Readable.from(loadsOf(scan(table, shape, pass, stored)), { highWaterMark: 1 });
  for await (const { samples, fraction } of loads as AsyncIterable<Load>) {
    created += await importHistory(call.site, samples);
    showProgress(shareOfChecking + fraction * (1 - shareOfChecking));
  }
  return call.commit(() => Promise.resolve(reportOf(stored, created)));
}
