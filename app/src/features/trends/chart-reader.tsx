import { counted } from '@icm/domain/text/count';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { ChartLegend } from './chart-marks';
import { stopAt, type ChartModel } from './chart-model';
import { ChartReadout } from './chart-readout';

/** The moment that is being read. Charts on one time axis share it. */
export const useCursor = () => useState<{ at: number } | null>(null);
export type Cursor = ReturnType<typeof useCursor>;

function summaryOf({ frame: { point, unit }, knots }: ChartModel) {
  const slices = knots.map(({ slice }) => slice);
  const count = slices.reduce((sum, slice) => sum + slice.count, 0);
  const low = unit.number(Math.min(...slices.map(({ min }) => min)));
  const high = unit.format(Math.max(...slices.map(({ max }) => max)));
  return `Trend of ${point.name}: ${counted(count, 'reading')}, from ${low} to ${high}`;
}

/** A sideways drag reads the chart. An upward one is left to scroll the page. */
function usePointing(onPoint: (x: number) => void) {
  const point = useLatestCallback(({ x }: { x: number }) => onPoint(x));
  return useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Hover().runOnJS(true).onBegin(point).onUpdate(point),
        Gesture.Tap().runOnJS(true).onStart(point),
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-8, 8])
          .failOffsetY([-16, 16])
          .onStart(point)
          .onUpdate(point),
      ),
    [point],
  );
}

interface Props {
  model: ChartModel;
  cursor?: Cursor;
  children: ReactNode;
}

/** Reads values off a chart: by dragging, tapping or hovering, or by stepping with two buttons. */
export function ChartReader({ model, cursor, children }: Props) {
  const ownCursor = useCursor();
  const [place, setPlace] = cursor ?? ownCursor;
  const { frame, stops } = model;
  const pointing = usePointing((x) => setPlace({ at: frame.timeAt(x) }));
  const stop = place && stopAt(place, model);
  const step = (by: number) =>
    setPlace((stop ? (stops[stops.indexOf(stop) + by] ?? stop) : stops.at(-1)) ?? null);

  return (
    <View
      onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && setPlace(null)}
    >
      <GestureDetector gesture={pointing} touchAction="pan-y">
        <View accessible role="img" aria-label={useMemo(() => summaryOf(model), [model])}>
          {children}
        </View>
      </GestureDetector>
      <View aria-live="polite" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
        {stop && <ChartReadout model={model} stop={stop} />}
      </View>
      <Inline gap="none">
        <ChartLegend model={model} />
        <IconButton label="Earlier reading" icon={ChevronLeft} onPress={() => step(-1)} />
        <IconButton label="Later reading" icon={ChevronRight} onPress={() => step(1)} />
      </Inline>
    </View>
  );
}
