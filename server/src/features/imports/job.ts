import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Role } from '@icm/domain/api/access';
import type { ImportOptions } from '@icm/domain/imports/commands';
import type { ImportReport } from '@icm/domain/imports/report';
import type { MemberCall } from '../../http/handlers';
import type { CellReader } from '../../tables/cell-reader';
import type { Directory } from './directory';
import type { Findings } from './findings';

/** One uploaded file on its way in. */
export interface Job {
  call: MemberCall;
  path: string;
  options: ImportOptions;
  /** Filled in as soon as the columns are known, so that a refusal can show them too. */
  layout: Partial<Pick<ImportReport, 'sheets' | 'sheet' | 'columns' | 'mapping'>>;
  showProgress: (fraction: number) => void;
}

/** What is at hand while the rows are held against one state of the site. */
export interface Pass {
  options: ImportOptions;
  role: Role;
  now: string;
  cells: CellReader;
  directory: Directory;
  findings: Findings;
}

/** An alarm takes some twenty turns of the event loop, and waits this long in each of them. */
const longestTurnMs = 1;

/** Goes through a long list without keeping alarms from the event loop. */
export async function inTurns<Item>(items: Iterable<Item>, work: (item: Item) => unknown) {
  let turnEnds = 0;
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await letOthersRun();
      turnEnds = performance.now() + longestTurnMs;
    }
    work(item);
  }
}

export async function mapInTurns<Item, Result>(items: Iterable<Item>, map: (item: Item) => Result) {
  const results: Result[] = [];
  await inTurns(items, (item) => results.push(map(item)));
  return results;
}
