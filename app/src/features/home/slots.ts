import type { ViewStyle } from 'react-native';
import { createSlot } from '../../navigation/slots';

/** Across the top of Home on a desk, for the state of the whole plant. */
export const overviewSlot = createSlot();

/** What this person has to do: alerts, rounds, work. */
export const todaySlot = createSlot();

/** Buttons for what people do most. */
export const homeActionSlot = createSlot<{ style: ViewStyle }>();

/** A `SetupStep` for each thing that a new site needs. */
export const setupSlot = createSlot();

/** A `Stat` for each headline figure of the plant overview, in a view with this style. */
export const statSlot = createSlot<{ style: ViewStyle }>();
