import { randomUUID } from 'node:crypto';
import { minute, second } from '@icm/domain/time/durations';
import { createWorkOrder } from '@icm/domain/work-orders/commands';
import { expect, test } from '../../server/test/support/fixtures';
import { createPlant } from '../../server/test/support/plant';
import { handOverShift, noteShelf, saveNote, selectNote } from '../src/features/handover/outgoing';
import {
  accept,
  copyShelf,
  passHandovers,
  selectHandovers,
} from '../src/features/handover/passing';
import { heldShelf, selectUnsentCount } from '../src/store/outbox-items';
import { networks, startPhone } from './support/phone';

const extensions = [{ shelves: [noteShelf, copyShelf, heldShelf], whileSignedIn: passHandovers }];
const read = (phone, select) => select(phone.session.store.getState());

/** Moves the phone's timers on until `value` is as expected. */
const inTime = (phone, value) =>
  expect.poll(() => (phone.clock.advance(2 * second), value()), { timeout: 20_000 });

test('a note survives a restart, and goes out with the unsent work that the author saw', async ({
  server,
  plant,
}) => {
  const asset_id = (await plant.addAsset()).id;
  const phone = await startPhone(server, plant.operator, { extensions });
  phone.goOffline();
  await phone.sync();
  const request = { id: randomUUID(), asset_id, title: 'Loose guard', is_request: true };
  await phone.queue(createWorkOrder, request);
  await saveNote(phone.session, 'Guard is taped');
  await phone.restart();

  await handOverShift(phone.session, read(phone, selectNote));
  await phone.restart();
  expect(read(phone, selectNote)).toBe('');
  await phone.goOnline();
  expect(await plant.planner.list('/api/handovers')).toMatchObject([
    {
      note: 'Guard is taped',
      offline_since: server.now(),
      summary: { requests: { items: [{ id: request.id, number: null }] } },
    },
  ]);
});

test('on a shared phone with no signal, an acceptance waits for its handover and keeps its time', async ({
  server,
  plant,
}) => {
  const [outgoing, incoming] = [plant.operator, plant.planner];
  const phone = await startPhone(server, incoming, { extensions });
  await phone.signIn(outgoing);
  phone.goOffline();
  const id = await handOverShift(phone.session, 'P-101 is isolated');

  await phone.device.switchTo(incoming.id);
  const [copy] = read(phone, selectHandovers);
  expect(copy).toMatchObject({ id, note: 'P-101 is isolated' });
  phone.clock.advance(5 * minute);
  const acceptedAt = server.now(5 * minute);
  await accept(phone.session, copy);
  await phone.restart();
  phone.clock.advance(minute);
  await phone.sync();
  expect(phone.outbox).toEqual([]);
  expect(read(phone, selectUnsentCount)).toBe(1);

  await phone.device.switchTo(outgoing.id);
  server.skip(30 * minute);
  phone.network = networks.working;
  await phone.sync();
  await inTime(phone, () => plant.admin.get(`/api/handovers/${id}`)).toMatchObject({
    author_id: outgoing.id,
    acceptances: [{ user_id: incoming.id, at: acceptedAt }],
  });

  await phone.device.switchTo(incoming.id);
  await phone.sync();
  await inTime(phone, () => read(phone, copyShelf.select)).toEqual({});
  expect(read(phone, selectHandovers)).toMatchObject([{ id }]);
});

test('someone of another site on the same phone is left no copy', async ({ server, plant }) => {
  const outsider = (await createPlant(server)).operator;
  const phone = await startPhone(server, outsider, { extensions });
  await phone.signIn(plant.operator);
  await handOverShift(phone.session, 'For our crew');
  await phone.device.switchTo(outsider.id);
  expect(read(phone, selectHandovers)).toEqual([]);
});

test('a handover is sent though a request that it lists is refused', async ({ server, plant }) => {
  const phone = await startPhone(server, plant.operator, { extensions });
  phone.goOffline();
  const request = { id: randomUUID(), asset_id: randomUUID(), title: 'Leak', is_request: true };
  await phone.queue(createWorkOrder, request);
  await handOverShift(phone.session, 'P-101 is isolated');
  await phone.goOnline();
  expect(phone.outbox).toMatchObject([{ name: createWorkOrder.name, state: 'refused' }]);
  expect(await plant.planner.list('/api/handovers')).toMatchObject([
    { summary: { requests: { items: [{ title: 'Leak' }] } } },
  ]);
});
