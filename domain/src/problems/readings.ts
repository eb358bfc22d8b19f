import { problem } from './problem';

export const unknownSensor = () =>
  problem(404, 'unknown-sensor', 'No sensor with this device id and channel is registered here.');

export const batchTooLarge = (most: number) =>
  problem(413, 'batch-too-large', `Send at most ${most} messages at once.`);

export const ingestBusy = () =>
  problem(429, 'ingest-busy', 'Readings are arriving faster than they can be stored. Send again.', {
    retryAfterSeconds: 1,
  });

export const unitLocked = () =>
  problem(409, 'unit-locked', 'This point has readings in its unit. Add a new point instead.', {
    field: 'unit',
  });

export const alreadyVoided = () =>
  problem(409, 'already-voided', 'This reading has been corrected already.');
