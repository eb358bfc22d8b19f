import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { minute } from '@icm/domain/time/durations';
import { test as base, expect } from '../../server/test/support/sensing-fixtures';
import { createPlant } from '../../server/test/support/plant';
import { startServer } from '../../server/test/support/server';
import { runGateway } from '../gateway/run';

const recording = `timestamp,drive,fan
2004-02-12T10:00:00Z,50,1
2004-02-12T10:10:00Z,Bad,2
2004-02-12T10:20:00Z,65,3
2004-02-12T10:30:00Z,85,4
`;

const test = base.extend({
  // The gateway stamps its readings by the real clock.
  plant: async ({ server }, use) => {
    server.clock.set(Date.now());
    await use(await createPlant(server));
  },
  gateway: async ({ server, pump }, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'gateway-'));
    await writeFile(join(folder, 'run.csv'), recording);
    await use(async (line) => {
      const said = [];
      const args = ['--url', server.address, '--device', pump.sensor.device_id, ...line.split(' ')];
      const environment = { GATEWAY_SECRET: pump.gateway.token, INIT_CWD: folder };
      await runGateway(args, environment, (text) => said.push(text));
      return said.at(-1);
    });
    await rm(folder, { recursive: true });
  },
});

test('sends one value, and a simulated signal', async ({ pump, gateway }) => {
  await gateway('--value=-5 --ts 2024-05-02T08:15:00Z --battery 12');
  expect(await pump.health()).toMatchObject({ battery_pct: 12 });
  await gateway('--simulate --level 10 --drift 2 --noise 0 --count 3 --rate 500');
  expect((await pump.readings()).map(({ value }) => value)).toEqual([-5, 10, 12, 14]);
});

test('replays a column so that it ends now, and its warning becomes an alarm', async ({
  pump,
  gateway,
}) => {
  const before = Date.now();
  const said = await gateway('--csv run.csv --column drive --end-now --rate 200');
  expect(said).toContain('accepted 3 readings');

  const times = (await pump.readings()).map(({ taken_at }) => Date.parse(taken_at));
  expect(times.map((time) => (times[2] - time) / minute)).toEqual([30, 10, 0]);
  expect(times[2]).toBeGreaterThanOrEqual(before);
  expect(await pump.alerts()).toMatchObject([{ severity: 'alarm', revision: 2 }]);
});

test('replays several columns, each on its own channel', async ({ plant, gateway }) => {
  await plant.addSensor({ device_id: 'rig', channel: 'drive' });
  const fan = await plant.addSensor({ device_id: 'rig', channel: 'fan' });
  await gateway('--device rig --csv run.csv --all-columns --rate max');
  const readings = await plant.admin.list(`/api/points/${fan.point_id}/readings`);
  expect(readings.map(({ value }) => value)).toEqual([1, 2, 3, 4]);
});

test('says what to do when it fails', async ({ gateway }) => {
  const stopped = await startServer();
  await stopped.stop();
  const advice = {
    '--value 1 --secret wrong': 'does not know this secret',
    '--value 1 --device nobody': 'No sensor has device id "nobody" and no channel',
    [`--value 1 --url ${stopped.address}`]: 'Start it with "npm run dev"',
    '--value high': '--value takes a number',
    '--value 1 --ts yesterday': 'ts: Give a real date',
    '--value 1 --simulate': 'Give one of',
    '--valve 1': '--help',
    '--csv missing.csv': 'There is no such file',
    '--csv run.csv --column pump': 'its columns are: drive, fan',
  };
  for (const [line, words] of Object.entries(advice)) {
    await expect(gateway(line), line).rejects.toThrow(words);
  }
});
