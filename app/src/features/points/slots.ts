import type { Point } from '@icm/domain/points/point';
import type { ViewStyle } from 'react-native';
import { createSlot } from '../../navigation/slots';

/** Inside a point's card on its asset, for its value, its trend and its sensors. */
export const pointCardSlot = createSlot<{ point: Point }>();

/** The buttons at the foot of a point's card. */
export const pointActionSlot = createSlot<{ point: Point; style: ViewStyle }>();
