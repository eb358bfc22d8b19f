import { assets } from '@icm/domain/assets/asset';
import { exportReadings } from '@icm/domain/readings/commands';
import { csvStream } from '../../files/csv';
import { onMemberCall } from '../../http/handlers';
import { readingPages } from './list';
import { pointsNamed } from './points-named';

const header = ['taken_at', 'asset', 'point', 'value', 'unit', 'source', 'taken_by', 'comment'];

export const exportRoute = onMemberCall(exportReadings, async (call, { point_ids, from, to }) => {
  const { wanted, people } = await call.site.read(async (site) => ({
    wanted: await pointsNamed(site, point_ids),
    people: await site.selectFrom('users').select(['id', 'display_name']).execute(),
  }));
  const names = new Map<string | null, string>(people.map((one) => [one.id, one.display_name]));

  async function* rows() {
    for (const { id, asset_id, name, unit } of wanted) {
      const { tag } = await call.site.read((site) => site.get(assets, asset_id));
      for await (const page of readingPages(call.site, { id, from, to })) {
        for (const { taken_at, value, source, taken_by, comment } of page) {
          yield [taken_at, tag, name, value, unit, source, names.get(taken_by) ?? null, comment];
        }
      }
    }
  }
  return csvStream(`readings-${from.slice(0, 10)}-to-${to.slice(0, 10)}.csv`, header, rows());
});
