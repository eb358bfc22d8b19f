import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toInstant } from '@icm/domain/time/durations';
import { afterAll, expect, test } from 'vitest';
import { raised, signal, timeOf } from '../../domain/test/support/signals';
import { backtest, reportInWords } from '../src/features/early-warning/backtest-report';
import { readRecording } from '../src/features/early-warning/recording-file';

const folder = mkdtempSync(join(tmpdir(), 'backtest-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(...lines) {
  const path = join(folder, `${randomUUID()}.csv`);
  writeFileSync(path, lines.join('\r\n'));
  return path;
}

const rows = signal(200, raised(150, Infinity, 2)).map(
  ({ at, value }) => `${toInstant(at)},${value},7`,
);

test('the command prints a line for each file, and goes on after one that it cannot read', () => {
  const file = fileOf('timestamp,vibration,speed', ...rows);
  const script = join(import.meta.dirname, '../src/backtest.ts');
  const options = ['--learn', '100', '--json', 'missing.csv', file];
  const run = spawnSync(process.execPath, ['--import', 'tsx', script, ...options], {
    encoding: 'utf8',
  });
  expect(JSON.parse(run.stdout)).toEqual({
    file,
    warnings: [{ raised_at: toInstant(timeOf(160)), cleared_at: null, points: ['vibration'] }],
  });
  expect(run.stderr).toContain('missing.csv: There is no such file.');
  expect(run.status).toBe(1);
});

test('a file may have semicolons, decimal commas, status words and blank rows', async () => {
  const file = fileOf(
    '\uFEFF;Flow, total;"Heat; top"',
    '2027-01-01 00:00:00;1,5;Bad',
    '',
    ';;',
    '2027-01-01T01:10+01:00; ;-2E1;',
  );
  const { series, unreadCells } = await readRecording(file);
  expect(Object.fromEntries(series)).toEqual({
    'Flow, total': [{ at: timeOf(0), value: 1.5 }],
    'Heat; top': [{ at: timeOf(1), value: -20 }],
  });
  expect(unreadCells).toBe(1);
});

test('the summary explains each warning, and says that the clock stepped back', async () => {
  const recording = await readRecording(fileOf('t,vibration,speed', ...rows, rows[120]));
  const summary = reportInWords('pump.csv', backtest(recording, 100), recording);
  expect(summary).toContain('The clock steps back 1 time');
  expect(summary).toMatch(/found 1 early warning.*vibration is \d+% above its normal/s);
});

test.for([
  [[], 'The file is empty'],
  [rows, 'The first row must name the columns'],
  [['t,a,a', rows[0]], 'Two columns are named "a"'],
  [['t,a', '', '01/02/2027 10:00,1'], 'Row 3, t: "01/02/2027 10:00" can be read in two ways'],
  [['t,a', '2027-02-30 10:00,1'], 'is not a date'],
  [['t,a', '2027-02-03 10:00,1,5'], 'Row 2: This row has more cells'],
  [['t,a', '2027-02-03 10:00,Bad'], 'It holds no readings'],
])('file %# is refused with the cause', async ([lines, cause]) => {
  await expect(readRecording(fileOf(...lines))).rejects.toThrow(cause);
});
