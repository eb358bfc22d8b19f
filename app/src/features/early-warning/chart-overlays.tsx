import { forecasts } from '@icm/domain/early-warning/forecast';
import { G, Path, Rect } from 'react-native-svg';
import { useRecord } from '../../store/hooks';
import { useColors } from '../../ui/theme';
import { useChartAddition } from '../trends/chart-additions';
import { ChartText } from '../trends/chart-backdrop';
import type { ChartFrame } from '../trends/chart-frame';
import { labelPlace, type DrawnChart } from '../trends/label-place';
import { useLearning } from './use-learning';

const label = 'Normal';
const roomForLabel = 16;

export function NormalBand(chart: DrawnChart) {
  const { point, x, y, plot } = chart;
  const { ink } = useColors();
  const progress = useLearning(point.asset_id).progressOf(point.id);
  const band = progress?.band;
  useChartAddition({ values: band ? [band.low, band.high] : [] });
  if (!band) return null;

  const left = Math.max(plot.left, x(Date.parse(progress.learned_from)));
  if (left >= plot.right) return null;
  const [top, bottom] = [y(band.high), y(band.low)];
  const inside = bottom - top > roomForLabel ? [bottom - 4] : [];
  // Alerts are marked along the plot's foot, where the word would seem to name one of them.
  const below = plot.bottom - bottom > 2 * roomForLabel ? [bottom + 13] : [];
  const baselines = [...inside, ...below, top - 4];
  return (
    <G>
      <Rect
        testID="normal-band"
        x={left}
        width={plot.right - left}
        y={top}
        height={Math.max(2, bottom - top)}
        fill={ink}
        fillOpacity={0.09}
      />
      <ChartText {...labelPlace(chart, label, { baselines, across: [1, 0.75, 0.5] })}>
        {label}
      </ChartText>
    </G>
  );
}

export function ForecastRange({ point, x, y }: ChartFrame) {
  const { early } = useColors();
  const forecast = useRecord(forecasts, point.id);
  useChartAddition({ until: forecast && Date.parse(forecast.latest_at) });
  if (!forecast) return null;

  const xOf = (at: string) => x(Date.parse(at));
  const [start, earliest, latest] = [
    xOf(forecast.as_of),
    xOf(forecast.earliest_at),
    xOf(forecast.latest_at),
  ];
  const [level, limit] = [y(forecast.level), y(forecast.limit)];
  const bendToward = (end: number) =>
    `${start + 0.6 * (end - start)} ${level + 0.35 * (limit - level)}`;
  const outline = `M${start} ${level} Q${bendToward(earliest)} ${earliest} ${limit} H${latest} Q${bendToward(latest)} ${start} ${level}`;
  return <Path testID="forecast-range" d={outline} fill={early} fillOpacity={0.3} />;
}
