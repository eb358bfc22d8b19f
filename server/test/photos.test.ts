import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { expect, test } from './support/fixtures';
import { addPhoto, jpeg } from './support/photos';
import { createPlant } from './support/plant';

test('a photo is served to its site, and to nobody else', async ({ server, plant }) => {
  const id = await addPhoto(plant.operator);
  const { body, headers } = await plant.planner.request('GET', `/api/photos/${id}`);
  expect([headers.get('content-type'), body]).toEqual(['image/jpeg', jpeg]);

  const outsider = (await createPlant(server)).admin;
  expect(await outsider.status('GET', `/api/photos/${id}`)).toBe(404);
  expect(await outsider.post('/api/photos/missing', { ids: [id] })).toEqual({ missing: [id] });
});

test('a resend is stored once, and other bytes never replace a photo', async ({ plant }) => {
  const id = randomUUID();
  const send = (bytes) => plant.operator.status('POST', `/api/photos?id=${id}`, bytes);
  expect(await Promise.all([send(jpeg), send(jpeg)])).toEqual([201, 201]);
  expect(await send(Buffer.concat([jpeg, Buffer.of(0)]))).toBe(409);
  expect(await plant.operator.get(`/api/photos/${id}`)).toEqual(jpeg);
});

test('anything but a JPEG is refused', async ({ plant }) => {
  for (const body of [undefined, '<svg onload="alert(1)"/>', jpeg.subarray(0, 30)])
    expect(await plant.operator.status('POST', '/api/photos', body)).toBe(400);
});

test('a body past the limit is refused, though it declares no length', async ({
  server,
  plant,
}) => {
  const { statusCode } = await server.running.http.inject({
    method: 'POST',
    url: '/api/photos',
    headers: { authorization: `Bearer ${plant.operator.token}`, 'content-type': 'image/jpeg' },
    body: Readable.from([jpeg, Buffer.alloc(5 * 2 ** 20)]),
  });
  expect(statusCode).toBe(413);
});

test("a photo does not wait for the site's lock", async ({ server, plant }) => {
  const site = server.running.services.database.site(plant.site.id);
  const id = await site.write(() => addPhoto(plant.operator));
  expect(await plant.operator.post('/api/photos/missing', { ids: [id] })).toEqual({ missing: [] });
});
