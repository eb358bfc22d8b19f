import { day, second } from '@icm/domain/time/durations';
import { expect, test } from '../../server/test/support/fixtures';
import { jpeg } from '../../server/test/support/photos';
import { keepPhoto, keptPicture, photoShelf } from '../src/features/photos/kept-photos';
import { photoQueueOf, photoSending } from '../src/features/photos/photo-queue';
import { recoverShots, shotShelf, takeShot } from '../src/features/photos/shots';
import { networks, startPhone } from './support/phone';

const picture = jpeg.toString('base64');

async function phoneWithCamera(server, person) {
  const phone = await startPhone(server, person, { extensions: [photoSending] });
  return Object.assign(phone, {
    take: (content = picture) => keepPhoto(phone.session, content, 'Gland'),
    sendPhotos: () => photoQueueOf(phone.session).sendNow(),
    kept: () => photoShelf.select(phone.session.store.getState()),
  });
}

const authorsOf = async (server, id) =>
  (await server.sql('select taken_by from photos where id = $1', [id])).map((row) => row.taken_by);

test('a photo survives a restart and a lost reply, and arrives once', async ({ server, plant }) => {
  const phone = await phoneWithCamera(server, plant.operator);
  phone.goOffline();
  const id = await phone.take();
  await phone.restart();
  expect(phone.status.unsentFiles).toBe(1);
  expect(JSON.stringify(phone.session.store.getState())).not.toContain(picture);

  phone.network = networks.losingReplies;
  await phone.sendPhotos();
  expect(phone.status.unsentFiles).toBe(1);

  phone.network = networks.working;
  phone.clock.advance(300 * second);
  await expect.poll(() => phone.status.unsentFiles).toBe(0);
  expect(await authorsOf(server, id)).toEqual([plant.operator.id]);
});

test("photos go out under their author's name after a sign-out", async ({ server, plant }) => {
  const phone = await phoneWithCamera(server, plant.operator);
  phone.goOffline();
  const id = await phone.take();
  await phone.device.signOut(phone.session);
  await phone.signIn(plant.planner);
  expect(phone.kept()).toEqual({});

  await phone.goOnline();
  phone.platform.wake();
  await expect.poll(() => authorsOf(server, id)).toEqual([plant.operator.id]);
});

test('a refused photo is reported and kept, and the next one still goes', async ({
  server,
  plant,
}) => {
  const phone = await phoneWithCamera(server, plant.operator);
  const [bad, good] = [await phone.take('AAAA'), await phone.take()];
  await phone.sendPhotos();
  await phone.restart();

  expect(phone.kept()).toMatchObject({ [bad]: { state: 'refused' }, [good]: { state: 'sent' } });
  expect(await keptPicture(phone.session, bad)).toBe('AAAA');
  expect(phone.platform.toasts).toMatchObject([{ title: 'Photo not accepted: Gland' }]);
});

test.for([0, 8])(
  'a restore that lost only a photo is noticed after %i days, and the photo sent again',
  async (days, { server, plant }) => {
    const phone = await phoneWithCamera(server, plant.operator);
    const restore = await server.backUp();
    const id = await phone.take();
    await phone.sendPhotos();
    await restore();
    expect(await authorsOf(server, id)).toEqual([]);

    server.skip(days * day);
    await phone.take();
    await phone.sendPhotos();
    await phone.sync();
    await expect.poll(() => authorsOf(server, id)).toEqual([plant.operator.id]);
  },
);

test('a sent photo leaves the device after a week', async ({ server, plant }) => {
  const phone = await phoneWithCamera(server, plant.operator);
  const id = await phone.take();
  await phone.sendPhotos();

  for (const [days, kept] of [
    [6, picture],
    [2, undefined],
  ]) {
    server.skip(days * day);
    await phone.sync();
    await phone.sendPhotos();
    expect(await keptPicture(phone.session, id)).toBe(kept);
  }
});

test('a shot is recovered for its input if the app was closed behind the camera', async ({
  server,
  plant,
}) => {
  const phone = await phoneWithCamera(server, plant.operator);
  const shots = () => shotShelf.select(phone.session.store.getState());
  phone.platform.photos = { take: () => new Promise(() => undefined) };
  void takeShot(phone.session, 'camera', 'stop 41', 'Gland');
  await expect.poll(shots).toHaveProperty('stop 41');

  await phone.restart();
  phone.platform.photos = { recover: async () => picture };
  await recoverShots(phone.session);
  await phone.sendPhotos();
  expect(await authorsOf(server, shots()['stop 41'].photoId)).toEqual([plant.operator.id]);
});
