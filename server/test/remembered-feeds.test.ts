import { day, minute } from '@icm/domain/time/durations';
import { client } from './support/client';
import { valuesOf } from './support/sensing';
import { describe, expect, test } from './support/sensing-fixtures';
import { startServer } from './support/server';

describe("what a process remembers of a sensor's last reading", () => {
  test('gives way to what another process has stored since', async ({
    server,
    pump,
    onTestFinished,
  }) => {
    const other = await startServer({ databaseUrl: server.databaseUrl, clock: server.clock });
    onTestFinished(other.stop);
    await pump.post(50, server.now(-2 * minute));
    await client(other.address, pump.gateway.token).post('/ingest', pump.message(51));

    await pump.post(51);
    await pump.post(85, server.now(-minute));
    expect(valuesOf(await pump.readings())).toEqual([50, 85, 51]);
    expect(await pump.alerts()).toMatchObject([{ delayed: true }]);
  });

  test('is dropped when its write fails, so the resend is no retry', async ({ server, pump }) => {
    await pump.send(50);
    const wrongTime = '2036-01-01T00:00:00Z';
    await server.sql(
      'alter table alerts add constraint broken check (value * 1e308 > 0) not valid',
    );
    const failed = pump.post(85, wrongTime).catch(() => 'failed');
    await failed.finally(() => server.sql('alter table alerts drop constraint broken'));
    expect(await failed).toBe('failed');

    await pump.post(85, wrongTime);
    expect(valuesOf(await pump.readings())).toEqual([50, 85]);
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm' }]);
  });

  test('does not undo what packing has noted', async ({ server, pump }) => {
    await pump.send(50);
    server.skip(2 * day);
    await server.sweep('upkeep');
    await pump.send(51);
    expect(
      await server.sql('select unpacked_from::float8 from feeds where point_id = $1', [
        pump.point.id,
      ]),
    ).toEqual([{ unpacked_from: server.clock.now() }]);
  });
});
