import type { Point } from '@icm/domain/points/point';
import { second } from '@icm/domain/time/durations';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../session/context';
import { useSiteTime, useUnits } from '../../session/hooks';
import { Unreachable } from '../../sync/api';
import { EmptyState } from '../../ui/empty-state';
import { Loading } from '../../ui/progress';
import { MostTextScale, useIsWide } from '../../ui/room';
import { Hint } from '../../ui/text';
import { textScales, touch } from '../../ui/tokens';
import { useLatest } from '../readings/latest';
import { AddToChart, useAdditions } from './chart-additions';
import { chartFrame } from './chart-frame';
import { ChartMarks } from './chart-marks';
import { chartModel } from './chart-model';
import { ChartPlot } from './chart-plot';
import { ChartReader, type Cursor } from './chart-reader';
import { keptTrendsOf } from './kept-trends';
import type { TrendRange } from './ranges';
import { noteViewed } from './trend-priority';
import { useSeries } from './use-series';

/** About one bucket for every two pixels. */
const useChartSeries = (pointId: string, range: TrendRange) =>
  useSeries(pointId, range, { buckets: useIsWide() ? 360 : 180, refreshMs: 2 * second });

type Loaded = ReturnType<typeof useSeries>;

function NoChart({ point, loaded }: { point: Point; loaded: Loaded }) {
  const [latest, siteTime] = [useLatest(point.id), useSiteTime()];
  const { series, keptSpan, to, isWaiting, error } = loaded;
  if (isWaiting) return <Loading />;
  if (error && !(error instanceof Unreachable))
    return <EmptyState title="This trend could not be loaded." hint={error.message} />;
  if (series && to >= (keptSpan?.from ?? to)) {
    const hint = latest
      ? `The newest is from ${siteTime(latest.at, 'dateAndTime')}.`
      : 'Readings come from rounds and sensors.';
    return <EmptyState icon={ChartLine} title="No readings in this range." hint={hint} />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      title="These readings are not on this device."
      hint="They will load when the server can be reached."
    />
  );
}

function KeptNote({ keptSpan, isWaiting }: Loaded) {
  const siteTime = useSiteTime();
  if (!keptSpan || isWaiting) return null;
  const [from, to] = [siteTime(keptSpan.from, 'dayAndMonth'), siteTime(keptSpan.to)];
  return <Hint>{`Saved on this device: ${from} to ${to}.`}</Hint>;
}

export interface TrendChartProps {
  point: Point;
  range: TrendRange;
  height?: number;
  /** Makes this one of several charts on one time axis. */
  sharedCursor?: Cursor;
}

const sharedGutter = 52;
const longestFutureShare = 1 / 3;

/** A point's live trend with its limits, from the server or else from the device. */
export function TrendChart({ point, range, height = 240, sharedCursor }: TrendChartProps) {
  const session = useSession();
  const unit = useUnits()(point.unit);
  const [width, setWidth] = useState(0);
  const additions = useAdditions();
  const loaded = useChartSeries(point.id, range);
  const { series, from, to, now } = loaded;
  const isShared = sharedCursor !== undefined;

  useEffect(() => {
    // The storage banner reports a failure.
    noteViewed(session, point.id).then(keptTrendsOf(session).refresh, () => undefined);
  }, [session, point.id]);

  const model = useMemo(() => {
    if (!series?.slices.length || width === 0) return null;
    const furthest = to === now && !isShared ? to + (to - from) * longestFutureShare : to;
    const frame = chartFrame({
      ...{ point, unit, from, now, width, height },
      to: Math.max(to, Math.min(additions.until, furthest)),
      values: [...series.slices.flatMap(({ min, max }) => [min, max]), ...additions.values],
      gutter: isShared ? sharedGutter : undefined,
    });
    return chartModel(frame, series, additions.marks);
  }, [series, point, unit, from, to, now, width, height, additions, isShared]);

  return (
    <View
      // A screen that is hidden behind another has no width, and keeps the one it had.
      onLayout={({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)}
      style={{ minHeight: height + touch.normal, justifyContent: 'center' }}
    >
      {model && (
        <MostTextScale value={textScales.bar}>
          <ChartReader model={model} cursor={sharedCursor}>
            <AddToChart value={additions.add}>
              <ChartPlot model={model} width={width} height={height} />
            </AddToChart>
            <ChartMarks model={model} />
          </ChartReader>
        </MostTextScale>
      )}
      {!series?.slices.length && <NoChart point={point} loaded={loaded} />}
      <KeptNote {...loaded} />
    </View>
  );
}
