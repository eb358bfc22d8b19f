import { points } from '@icm/domain/points/point';
import { mostPointsAtOnce } from '@icm/domain/readings/commands';
import { toInstant } from '@icm/domain/time/durations';
import { getTrends } from '@icm/domain/trends/trend';
import { perSession, type Session } from '../../session/session';
import { emptyTable, recordIn } from '../../store/cache';
import { askedSpan, type TrendRange } from './ranges';
import { noSeries, seriesOf, type Series, type Span } from './series';

export async function fetchSeries(session: Session, ids: string[], span: Span, buckets: number) {
  // A point that is still in the outbox would fail the request for all of them.
  const confirmed = session.store.getState().cache.tables[points.name] ?? emptyTable;
  const known = ids.filter((id) => recordIn(confirmed, id));
  if (known.length === 0) return new Map<string, Series>();

  const { trends } = await session.api.call(getTrends, {
    point_ids: known.join(','),
    from: toInstant(span.from),
    to: toInstant(span.to),
    buckets,
  });
  return new Map(trends.map((trend) => [trend.point_id, seriesOf(trend)]));
}

interface Batch {
  ids: string[];
  reply: Promise<Map<string, Series>>;
}

const gatheringOf = perSession(() => new Map<string, Batch>());

/** The sparklines and charts that appear together share one request. */
export async function fetchTogether(
  session: Session,
  pointId: string,
  range: TrendRange,
  buckets: number,
): Promise<Series> {
  const [gathering, key] = [gatheringOf(session), JSON.stringify([range, buckets])];
  let batch = gathering.get(key);
  if (!batch || batch.ids.length === mostPointsAtOnce) {
    const ids: string[] = [];
    const reply = Promise.resolve().then(() => {
      gathering.delete(key);
      return fetchSeries(session, ids, askedSpan(range, session.link.now()), buckets);
    });
    gathering.set(key, (batch = { ids, reply }));
  }
  batch.ids.push(pointId);
  return (await batch.reply).get(pointId) ?? noSeries;
}
