import type { Sensor } from '@icm/domain/sensors/sensor';
import { createSlot } from '../../navigation/slots';

/** Under the facts of a sensor. */
export const sensorDetailSlot = createSlot<{ sensor: Sensor }>();
