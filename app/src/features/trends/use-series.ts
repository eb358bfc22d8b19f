import { minute, second } from '@icm/domain/time/durations';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useSession } from '../../session/context';
import { useNow } from '../../session/hooks';
import type { Session } from '../../session/session';
import { useStoreValue } from '../../store/hooks';
import { oneAtATime } from '../../sync/one-at-a-time';
import { throttled } from '../../sync/throttled';
import { useLatest } from '../readings/latest';
import { latestRowsOf } from '../readings/latest-rows';
import { useCheckedAt } from '../sensors/health';
import { fetchTogether } from './fetch-series';
import { keptTrendsOf } from './kept-trends';
import { spanOf, type TrendRange } from './ranges';
import { cut, noSeries, withNewest } from './series';

interface Detail {
  buckets: number;
  /** While readings arrive, the server is asked again at most this often. */
  refreshMs: number;
  /** Asks the server only if the device keeps nothing for the point. */
  prefersKept?: boolean;
}

export const keptSeriesQuery = (session: Session, pointId: string) =>
  queryOptions({
    queryKey: ['kept-series', pointId],
    queryFn: () => keptTrendsOf(session).read(pointId),
    // One that has just been read ahead is not read again.
    staleTime: second,
  });

/**
 * A point's readings in a range, kept live. Until the server answers they come from the device,
 * and `keptSpan` tells what it holds. `series` is undefined while neither has them.
 */
export function useSeries(pointId: string, range: TrendRange, detail: Detail) {
  const { buckets, refreshMs, prefersKept } = detail;
  const [session, queries] = [useSession(), useQueryClient()];
  const queryKey = ['series', pointId, range, buckets];
  const kept = useQuery({
    ...keptSeriesQuery(session, pointId),
    enabled: !queries.getQueryData(queryKey),
  });
  const asked = useQuery({
    queryKey,
    queryFn: () => fetchTogether(session, pointId, range, buckets),
    structuralSharing: false,
    enabled: !prefersKept || kept.data === null,
  });

  // React 19.2 never updates a `useEffectEvent` inside a memo component, such as a sparkline.
  const askAgain = useLatestCallback(() => queries.refetchQueries({ queryKey }));
  useEffect(() => {
    const soon = throttled(
      session.platform.clock,
      refreshMs,
      oneAtATime(() => askAgain()),
    );
    const unwatch = latestRowsOf(session).watch(pointId, soon.run);
    return () => {
      unwatch();
      soon.cancel();
    };
  }, [session, pointId, refreshMs, askAgain]);

  const latest = useLatest(pointId);
  const now = Math.max(useNow(minute), latest?.at ?? 0, asked.data?.slices.at(-1)?.last_at ?? 0);
  const { from, to } = spanOf(range, now);
  const isKnownEmpty = useCheckedAt() !== undefined && (latest?.at ?? -Infinity) < from;
  const held = asked.data ?? kept.data ?? (isKnownEmpty ? noSeries : undefined);
  const isOffline = useStoreValue(({ status }) => status.link === 'offline');

  return {
    from,
    to,
    now,
    series: useMemo(
      () => held && cut(withNewest(held, latest), { from, to }),
      [held, latest, from, to],
    ),
    keptSpan: asked.data ? null : (kept.data ?? null),
    isWaiting: asked.isPending && (kept.isPending || !isOffline),
    error: asked.error,
  };
}
