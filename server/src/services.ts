import type { Clock } from '@icm/domain/time/clock';
import type { FastifyBaseLogger } from 'fastify';
import type { Tokens } from './auth/tokens';
import type { Bus } from './db/bus';
import type { Database } from './db/database';
import type { NetworkGuard } from './services/network-guard';
import type { OutsideServices } from './services/outside-services';
import type { Settings } from './settings';
import type { Sockets } from './sync/sockets';

/** What the features of one server process share. */
export interface Services extends OutsideServices {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  database: Database;
  bus: Bus;
  sockets: Sockets;
  tokens: Tokens;
  networkGuard: NetworkGuard;
}
