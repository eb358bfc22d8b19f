import type { Point } from '@icm/domain/points/point';
import { createSlot } from '../../navigation/slots';

/** Inside a point's card on its asset, for its value, its trend and its sensors. */
export const pointCardSlot = createSlot<{ point: Point }>();
