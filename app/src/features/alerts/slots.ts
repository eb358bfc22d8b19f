import type { Alert } from '@icm/domain/alerts/alert';
import type { ViewStyle } from 'react-native';
import { createSlot } from '../../navigation/slots';

/** Inside an alert's first card, under its value. An early warning is explained here. */
export const alertSummarySlot = createSlot<{ alert: Alert }>();

/** Sections of an alert's detail, between its trend and its timeline. */
export const alertDetailSlot = createSlot<{ alert: Alert }>();

/** Buttons before Acknowledge, on an alert's detail and in the plant overview. */
export const alertActionSlot = createSlot<{ alert: Alert; style: ViewStyle }>();
