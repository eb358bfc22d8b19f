import { assets } from '@icm/domain/assets/asset';
import { chunksOf } from '@icm/domain/lists/chunks';
import { points, type Point } from '@icm/domain/points/point';
import { toInstant } from '@icm/domain/time/durations';
import { sql, type RawBuilder } from 'kysely';
import type { SiteAccess } from '../../db/database';
import { csvStream } from '../../files/csv';
import { Directory } from '../imports/directory';
import { readingHeadings } from '../imports/history/shapes';
import { tagOf } from '../imports/references';
import { readingPages } from '../readings/list';
import { readSeries } from '../readings/series';

export const readingsHeader = Object.keys(readingHeadings);

/** Many points have few readings, so histories shorter than this are fetched together. */
const longHistory = 500;
const pointsAtOnce = 25;

const pointsEverRead = (access: SiteAccess, condition: RawBuilder<unknown>) =>
  access.read((site) =>
    site.where(
      points,
      sql`${condition} and id in (select point_id from feeds where site_id = ${site.id})`,
      sql`order by created_at, id`,
    ),
  );

async function* historiesOf(access: SiteAccess, all: Point[]) {
  for (const some of chunksOf(all, pointsAtOnce)) {
    const ids = some.map(({ id }) => id);
    const starts = await access.read((site) => readSeries(site, ids, { limit: longHistory }));
    for (const point of some) {
      const start = starts.get(point.id) ?? [];
      const pages =
        start.length < longHistory
          ? [start.map(({ at, value }) => ({ taken_at: toInstant(at), value }))]
          : readingPages(access, { id: point.id });
      for await (const readings of pages) yield { point, readings };
    }
  }
}

export async function readingsFile(access: SiteAccess, fileName: string) {
  const live = await pointsEverRead(access, sql`deleted_at is null`);
  const directory = await access.read((site) => Directory.of(site, [assets, points]));
  async function* rows() {
    for await (const { point, readings } of historiesOf(access, live)) {
      const [tag, name] = [tagOf(point.asset_id, directory), directory.nameOfPoint(point)];
      for (const { taken_at, value } of readings) yield [taken_at, tag, name, value, point.unit];
    }
  }
  return csvStream(fileName, readingsHeader, rows());
}

/** No import could take these back, but they are part of the site's history. */
export async function deletedPointsFile(access: SiteAccess) {
  const deleted = await pointsEverRead(access, sql`deleted_at is not null`);
  async function* rows() {
    for await (const { point, readings } of historiesOf(access, deleted))
      for (const { taken_at, value } of readings) yield [taken_at, point.id, value];
  }
  return csvStream('readings_of_deleted_points.csv', ['taken_at', 'point_id', 'value'], rows());
}
