import { textStyles } from '../../ui/tokens';
import type { ChartFrame } from './chart-frame';
import type { Knot } from './series';

/** A chart's frame, with the line that its labels must keep clear of. */
export type DrawnChart = ChartFrame & { knots: Knot[] };

const { fontSize } = textStyles.tiny;
const inset = 6;
/** Room for the ring of a reading taken by hand. */
const clearance = 3;

/** How many stretches of the line, with its envelope, pass through a box. */
function crossings({ knots, x, y }: DrawnChart, box: ChartFrame['plot']) {
  return knots.filter((knot, index) => {
    const before = knots[index - 1] ?? knot;
    return (
      x(knot.at) > box.left - clearance &&
      x(before.at) < box.right + clearance &&
      y(Math.min(before.slice.min, knot.slice.min)) > box.top - clearance &&
      y(Math.max(before.slice.max, knot.slice.max)) < box.bottom + clearance
    );
  }).length;
}

/**
 * Where a label starts so that the line crosses it least. Give its baselines, and its places from
 * 0 at the plot's left to 1 at its right, in order of preference.
 */
export function labelPlace(
  chart: DrawnChart,
  label: string,
  { baselines, across }: { baselines: number[]; across: number[] },
) {
  const { plot } = chart;
  // SVG text cannot be measured before it is drawn.
  const width = label.length * fontSize * 0.6;
  const slack = plot.right - plot.left - 2 * inset - width;
  const places = across.flatMap((share) =>
    baselines.map((y) => {
      const x = plot.left + inset + share * slack;
      const box = { left: x, right: x + width, top: y - fontSize + 2, bottom: y };
      const isInPlot = box.top >= plot.top && box.bottom <= plot.bottom;
      return { x, y, cost: isInPlot ? crossings(chart, box) : Infinity };
    }),
  );
  const { x, y } = places.reduce((best, place) => (place.cost < best.cost ? place : best));
  return { x, y };
}
