import { problem } from './problem';

export const notAnEarlyWarning = () =>
  problem(409, 'not-an-early-warning', 'Only an early warning can be declared normal.');
