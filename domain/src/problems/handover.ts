import { problem } from './problem';

export const ownHandover = () =>
  problem(409, 'own-handover', 'A handover is accepted by someone other than its author.');
