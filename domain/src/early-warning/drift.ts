import { limitsOf, type Limits } from '../points/limits';
import { isWatched, type PointState } from './detector-state';

const leastShareOfTheWay = 0.05;

/** Where a point began and where it is now, unless the difference could well be noise. */
function movementOf(point: PointState) {
  if (isWatched(point)) {
    const { level, normal } = point.watch;
    return Math.abs(level - normal.mean) > normal.deviation && { from: normal.mean, to: level };
  }
  // Of pure noise, the squared changes add up to twice the squared distances from the mean.
  const { changes, squares, mean, recent } = point.lesson;
  return changes[0] < squares && { from: mean, to: recent[0] };
}

/** Whether a point has moved toward a limit, so that its history is worth reading for a forecast. */
export function isDrifting(point: PointState, limits: Limits): boolean {
  const moved = movementOf(point);
  return (
    moved &&
    limitsOf(limits).some(
      ({ limit }) => (moved.to - moved.from) / (limit - moved.from) >= leastShareOfTheWay,
    )
  );
}
