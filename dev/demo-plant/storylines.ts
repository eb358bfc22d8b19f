import type { Storyline } from './plant';
import { escalation } from './escalation';
import { handovers } from './handovers';
import { maintenance } from './maintenance';
import { newDevices } from './new-devices';
import { purchasing } from './purchasing';
import { rounds } from './rounds';
import { sensorReadings } from './sensor-readings';
import { stores } from './stores';

export const storylines: Storyline[] = [
  sensorReadings,
  newDevices,
  escalation,
  rounds,
  stores,
  maintenance,
  purchasing,
  handovers,
];
