import { problem } from './problem';

export const privateAddress = (host: string, field?: string) =>
  problem(
    400,
    'private-address',
    `${host} is on a private network. Whoever hosts this server can allow it with ALLOWED_PRIVATE_NETWORKS.`,
    { field },
  );

export const unknownHost = (host: string, field?: string) =>
  problem(400, 'unknown-host', `The server could not find ${host}.`, { field });
