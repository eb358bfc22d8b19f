import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { createSlot } from '../../navigation/slots';

/** Home on a desk, once there is something to watch. It finds a place for the person's `today`. */
export const overviewSlot = createSlot<{ today: ReactNode }>();

/** What this person has to do: alerts, rounds, work. */
export const todaySlot = createSlot();

/** Buttons for what people do most. */
export const homeActionSlot = createSlot<{ style: ViewStyle }>();

/** A `SetupStep` for each thing that a new site needs. */
export const setupSlot = createSlot();

/** A `Stat` for each headline figure of the plant overview, in a view with this style. */
export const statSlot = createSlot<{ style: ViewStyle }>();
