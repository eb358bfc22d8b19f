import { points, type Point } from '@icm/domain/points/point';
import type { Sensor } from '@icm/domain/sensors/sensor';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ViewStyle } from 'react-native';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useUnits } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { LimitBar } from '../points/limit-bar';
import { useLatest } from '../readings/latest';
import { LatestValue } from '../readings/latest-value';
import { Sparkline } from './sparkline';
import { TrendCard } from './trend-card';

export function PointNow({ point }: { point: Point }) {
  const [latest, unit] = [useLatest(point.id), useUnits()(point.unit)];
  return (
    <>
      <LatestValue point={point}>
        <Sparkline point={point} width={84} height={40} />
      </LatestValue>
      {latest && <LimitBar limits={point} unit={unit} value={latest.value} />}
    </>
  );
}

export function TrendButton({ point, style }: { point: Point; style?: ViewStyle }) {
  const go = useGo();
  return (
    <Button
      label="Trend"
      aria-label={`Trend of ${point.name}`}
      icon={ChartLine}
      onPress={() => go.to(addresses.trend(point.id))}
      style={style}
    />
  );
}

export function SensorTrend({ sensor }: { sensor: Sensor }) {
  const point = useRecord(points, sensor.point_id);
  return point && <TrendCard point={point} heading={<LatestValue point={point} />} />;
}
