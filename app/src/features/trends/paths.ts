import { area, line } from 'd3-shape';
import type { Knot } from './series';

export interface Scales {
  /** From milliseconds since 1970 to pixels. */
  x: (at: number) => number;
  /** From a value in the point's own unit to pixels. */
  y: (value: number) => number;
}

export function linePath(runs: Knot[][], { x, y }: Scales): string {
  const draw = line<Knot>(
    ({ at }) => x(at),
    ({ value }) => y(value),
  );
  return runs.map((run) => draw(run)).join('');
}

/** Each extreme is drawn at its own time. */
export function envelopePath(runs: Knot[][], { x, y }: Scales): string {
  const draw = area<Knot>()
    .x0(({ slice }) => x(slice.min_at))
    .y0(({ slice }) => y(slice.min))
    .x1(({ slice }) => x(slice.max_at))
    .y1(({ slice }) => y(slice.max));
  return runs.map((run) => draw(run)).join('');
}
