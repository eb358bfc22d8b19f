import type { Storyline } from './plant';

export const sensorReadings: Storyline = () => undefined;
