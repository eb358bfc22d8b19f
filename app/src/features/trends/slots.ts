import type { Point } from '@icm/domain/points/point';
import { createSlot } from '../../navigation/slots';
import type { DrawnChart } from './label-place';

/** Under the chart on a point's Trend screen. */
export const trendScreenSlot = createSlot<{ point: Point }>();

/** SVG elements on every trend chart: over the limit bands, under the line, clipped to the plot. */
export const chartOverlaySlot = createSlot<DrawnChart>();
