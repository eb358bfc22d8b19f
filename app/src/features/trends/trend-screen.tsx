import type { Asset } from '@icm/domain/assets/asset';
import type { Point } from '@icm/domain/points/point';
import { exportReadings } from '@icm/domain/readings/commands';
import { toInstant } from '@icm/domain/time/durations';
import Download from 'lucide-react-native/icons/download';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { NotFound } from '../../navigation/unavailable';
import { useSession } from '../../session/context';
import { useUnits } from '../../session/hooks';
import { useShareFile } from '../../session/server-data';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Heading, Hint } from '../../ui/text';
import { space } from '../../ui/tokens';
import { usePointLookup, usePointsOf } from '../points/point-picker';
import { LatestValue } from '../readings/latest-value';
import { useCursor } from './chart-reader';
import { RangeChoice, SpanBoxes } from './range-picker';
import { askedSpan, type TrendRange } from './ranges';
import { trendScreenSlot } from './slots';
import { ChartHeader } from './trend-card';
import { TrendChart } from './trend-chart';

const mostStacked = 20;

function StackedCharts({ points, range }: { points: Point[]; range: TrendRange }) {
  const [cursor, unitOf] = [useCursor(), useUnits()];
  return points.map((point) => (
    <View key={point.id}>
      <Heading variant="strong">
        {point.name} <Hint>{unitOf(point.unit).symbol}</Hint>
      </Heading>
      <TrendChart point={point} range={range} height={170} sharedCursor={cursor} />
    </View>
  ));
}

function PointTrend({ point, asset }: { point: Point; asset?: Asset }) {
  const [{ link }, shareFile] = [useSession(), useShareFile()];
  const height = Math.max(240, Math.round(useWindowDimensions().height * 0.48));
  const [range, setRange] = useState<TrendRange>('7 d');
  const [isStacked, setStacked] = useState(false);
  const others = usePointsOf(point.asset_id).filter(({ id }) => id !== point.id);
  const shown = isStacked ? [point, ...others].slice(0, mostStacked) : [point];

  function exportCsv() {
    const { from, to } = askedSpan(range, link.now());
    const point_ids = shown.map(({ id }) => id).join(',');
    return shareFile(exportReadings, { point_ids, from: toInstant(from), to: toInstant(to) });
  }

  const actions = (
    <>
      {others.length > 0 && (
        <Button
          label={isStacked ? 'One point' : 'All points'}
          icon={Rows3}
          onPress={() => setStacked(!isStacked)}
        />
      )}
      <Button label="Export CSV" icon={Download} onPress={exportCsv} />
    </>
  );

  return (
    <Screen title={asset?.name} eyebrow="Trend" actions={actions}>
      <Card style={{ paddingBottom: space.xs }}>
        <ChartHeader
          heading={
            <>
              <Heading variant="strong">{point.name}</Heading>
              <LatestValue point={point} />
            </>
          }
        >
          <RangeChoice range={range} onChange={setRange} />
        </ChartHeader>
        {typeof range !== 'string' && <SpanBoxes range={range} onChange={setRange} />}
        {isStacked && others.length >= mostStacked && (
          <Hint>{`These are ${mostStacked} of the asset's ${others.length + 1} points.`}</Hint>
        )}
        {isStacked ? (
          <StackedCharts points={shown} range={range} />
        ) : (
          <TrendChart point={point} range={range} height={height} />
        )}
      </Card>
      <trendScreenSlot.Fills point={point} />
    </Screen>
  );
}

export function TrendScreen() {
  const { point, asset } = usePointLookup()(useParams().id);
  return point ? <PointTrend key={point.id} point={point} asset={asset} /> : <NotFound />;
}
