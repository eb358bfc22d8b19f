import { fileLimits } from '@icm/domain/imports/file-options';
import { unreadableFile, workbookTooLarge } from '@icm/domain/problems/imports';
import { Piscina } from 'piscina';
import { quoted, tidyRows, type Cell, type RowSource } from './rows';

export interface WorkbookJob {
  path: string;
  sheet?: string;
  mostBytes: number;
  cellsPerBatch: number;
}

interface Workbook {
  sheets: string[];
  sheet: string | null;
  /** Rows as JSON, which this thread can take in a little at a time. */
  batches: string[];
}

// A workbook is read whole, which can take seconds that alarms must not wait for.
const thread = new Piscina<WorkbookJob, Workbook | null>({
  filename: new URL('./workbook-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5000,
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

export async function workbookRows(path: string, size: number, sheet?: string): Promise<RowSource> {
  if (size > fileLimits.workbookBytes) throw workbookTooLarge();
  const workbook = await thread
    .run({ path, sheet, mostBytes: fileLimits.unpackedBytes, cellsPerBatch: 10_000 })
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? workbookTooLarge()
        : unreadableFile(
            'This is not an XLSX workbook, or it is damaged. Save it again as XLSX or CSV.',
          );
    });
  if (!workbook) throw workbookTooLarge();
  if (sheet && !workbook.sheet) {
    throw unreadableFile(
      `No sheet is named ${quoted(sheet)}. There are: ${workbook.sheets.join(', ')}.`,
    );
  }

  return {
    ...workbook,
    mayGroupWithPoints: true,
    *batches() {
      let next = 1;
      for (const [index, json] of workbook.batches.entries()) {
        const rows = JSON.parse(json) as Cell[][];
        yield { rows: tidyRows(rows, next), fraction: (index + 1) / workbook.batches.length };
        next += rows.length;
      }
    },
  };
}
