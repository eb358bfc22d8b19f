import { points } from '@icm/domain/points/point';
import { invalidPage } from '@icm/domain/problems/general';
import { listReadings } from '@icm/domain/readings/commands';
import { inTimeOrder, type Reading, type Sample } from '@icm/domain/readings/reading';
import { toInstant } from '@icm/domain/time/durations';
import { z } from 'zod';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { opaqueText } from '../../sync/opaque-text';
import { readManual } from './manual-store';
import { readSensorSeries } from './series';

/** A time, and how many of the readings at that very time have been listed. */
const position = opaqueText(z.tuple([z.int(), z.int().min(0).max(1_000_000)]), invalidPage);

export const sensorReading = (point_id: string, { at, value }: Sample): Reading => ({
  id: null,
  point_id,
  taken_at: toInstant(at),
  value,
  source: 'sensor',
  taken_by: null,
  round_instance_id: null,
  comment: null,
  voided_at: null,
  voided_by: null,
  void_reason: null,
  replaces_id: null,
});

const timeOf = (instant?: string) => (instant === undefined ? undefined : Date.parse(instant));

type PageQuery = z.output<typeof listReadings.input>;

async function readPage(site: SiteReader, { id, ...query }: PageQuery) {
  const [from, listed] = query.after ? position.decode(query.after) : [timeOf(query.from), 0];
  const end = listed + query.limit;
  const range = { from, to: timeOf(query.to), limit: end + 1 };

  const sensed = (await readSensorSeries(site, [id], range)).get(id) ?? [];
  const manual = await readManual(site, [id], { ...range, withVoided: query.include_voided });
  const found = [
    ...sensed.map((sample) => ({ ...sample, reading: sensorReading(id, sample) })),
    ...manual.map((reading) => ({
      at: Date.parse(reading.taken_at),
      value: reading.value,
      reading: { ...reading, source: 'manual' as const },
    })),
  ].sort(inTimeOrder);

  const last = found.length > end ? found[end - 1] : undefined;
  return {
    items: found.slice(listed, end).map(({ reading }) => reading),
    next: last
      ? position.encode([last.at, end - found.findIndex(({ at }) => at === last.at)])
      : null,
  };
}

export const listRoute = onQuery(listReadings, async (site, query) => {
  await site.get(points, query.id);
  return readPage(site, query);
});

const readingsPerPage = 20_000;

/** A point's unvoided readings, oldest first. No connection is held between pages. */
export async function* readingPages(
  access: SiteAccess,
  query: Pick<PageQuery, 'id' | 'from' | 'to'>,
): AsyncGenerator<Reading[]> {
  let after: string | undefined;
  do {
    const page = await access.read((site) =>
      readPage(site, { ...query, limit: readingsPerPage, after }),
    );
    yield page.items;
    after = page.next ?? undefined;
  } while (after);
}
