import { assets } from '@icm/domain/assets/asset';
import { expect, test } from './support/fixtures';
import { password } from './support/plant';
import { slowRequest } from './support/slow-request';

test('a write that was waiting when its site was deleted leaves no row', async ({
  server,
  plant,
}) => {
  const { admin, site } = plant;
  for (const { id } of [plant.planner, plant.operator]) {
    await admin.patch(`/api/users/${id}`, { active: false });
  }
  const pump = { name: 'Pump', tag: 'P1', attributes: {} };
  const request = await slowRequest(server, admin, 'POST', '/api/assets', pump);
  await admin.post('/api/me/delete', { password, delete_site: true });

  expect(await request.finish()).toBe(401);
  const ofJob = server.running.services.database.site(site.id);
  await expect(ofJob.write((writer) => writer.insert(assets, pump))).rejects.toThrow();
  expect(await server.tablesContaining(site.id)).toEqual([]);
});
