import { minute } from '@icm/domain/time/durations';
import { expect, test } from 'vitest';
import { manualClock } from '../../dev/clocks';
import { startSweepThread } from '../src/jobs/sweep-thread';

test('a sweep thread that fails is logged and started again, until it is stopped', async () => {
  const clock = manualClock(0);
  const failures = [];
  const log = { error: ({ err }) => failures.push(err.message) };
  const entry = new URL('data:text/javascript,throw new Error("Out of luck")');
  const stop = startSweepThread(entry, { settings: {}, clock, log });

  await expect
    .poll(() => (clock.advance(minute), failures.length), { timeout: 30_000 })
    .toBeGreaterThan(1);
  await stop();
  expect(new Set(failures)).toEqual(new Set(['Out of luck']));
});
