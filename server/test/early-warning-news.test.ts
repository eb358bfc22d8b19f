import { raised, signal } from '../../domain/test/support/signals';
import { expect, test } from './support/fixtures';
import { watchedMachine } from './support/watched-machine';

const eventsOf = async (plant, id) =>
  (await plant.operator.get(`/api/alerts/${id}/timeline`)).events.map(({ type }) => type);

test('an acknowledged early warning opens again, once, when it grows far worse', async ({
  server,
  plant,
}) => {
  const samples = signal(1000, (row) => raised(400, Infinity, 0.6)(row) + (row >= 800 ? 2.4 : 0));
  const pump = await watchedMachine(server, plant, { Vibration: {} });
  await pump.feed({ Vibration: samples.slice(0, 500) });
  const [{ id }] = await pump.warnings();
  await plant.operator.post(`/api/alerts/${id}/ack`, {});
  await pump.feed({ Vibration: samples.slice(500, 800) });
  expect(await pump.warnings()).toMatchObject([{ id, revision: 1, acked_at: server.now() }]);

  await pump.feed({ Vibration: samples.slice(800, 900) });
  await pump.adjust({});
  await pump.feed({ Vibration: samples.slice(900) });
  expect(await pump.warnings()).toMatchObject([
    { id, revision: 2, acked_at: null, message: expect.stringContaining('much worse') },
  ]);
  expect(await eventsOf(plant, id)).toEqual(['raised', 'acknowledged', 'escalated']);
  const notices = await server.sql('select category from notices where site_id = $1', [
    plant.site.id,
  ]);
  expect(notices.map(({ category }) => category)).toEqual(['early_warning', 'early_warning']);
});

test('a cleared early warning opens again when late readings show that it never ended', async ({
  server,
  plant,
}) => {
  const heat = signal(600, raised(440), { seed: 2 });
  const pump = await watchedMachine(server, plant, { Vibration: {}, Heat: {} });
  await pump.feed({ Vibration: signal(600, raised(400, 460)), Heat: heat.slice(0, 400) });
  const [{ id, cleared_at }] = await pump.warnings();
  expect(cleared_at).not.toBeNull();
  await plant.operator.post(`/api/alerts/${id}/ack`, {});

  await pump.feed({ Heat: heat.slice(400) });
  expect(await pump.warnings()).toMatchObject([
    { id, revision: 2, acked_at: null, cleared_at: null },
  ]);
});
