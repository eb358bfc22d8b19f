import { parentPort, workerData } from 'node:worker_threads';
import { pino } from 'pino';
import { createCore } from './create-core';
import { slowLanes, Sweeper } from './jobs/sweeps';
import { outsideServices } from './services/outside-services';
import type { Settings } from './settings';
import { systemClock } from './system-clock';

// The entry point of the sweep thread. To the database, it is one more server process.

const settings = workerData as Settings;
const { services, sweeps, close } = createCore(
  { ...outsideServices(settings), settings, clock: systemClock },
  pino({ level: settings.LOG_LEVEL }),
);
const sweeper = new Sweeper(sweeps, services);

await services.bus.connect();
sweeper.start(slowLanes);
for (const lane of slowLanes) sweeper.wake(lane);
parentPort?.once('message', () => void sweeper.stop().then(close));
