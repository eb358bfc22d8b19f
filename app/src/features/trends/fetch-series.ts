import { toInstant } from '@icm/domain/time/durations';
import { getTrends, mostTrendsAtOnce } from '@icm/domain/trends/trend';
import { perSession, type Session } from '../../session/session';
import { askedSpan, type TrendRange } from './ranges';
import { noSeries, seriesOf, type Series, type Span } from './series';

export async function fetchSeries(session: Session, ids: string[], span: Span, buckets: number) {
  const { trends } = await session.api.call(getTrends, {
    point_ids: ids.join(','),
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
  if (!batch || batch.ids.length === mostTrendsAtOnce) {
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
