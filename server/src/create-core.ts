import type { Clock } from '@icm/domain/time/clock';
import { Tokens } from './auth/tokens';
import { Bus } from './db/bus';
import { Database } from './db/database';
import { createFeatures } from './features/index';
import type { Services } from './services';
import { NetworkGuard } from './services/network-guard';
import type { OutsideServices } from './services/outside-services';
import type { Settings } from './settings';
import { beginEpochsAfterOutages } from './sync/epochs';
import { Sockets } from './sync/sockets';

export interface CoreParts extends OutsideServices {
  settings: Settings;
  clock: Clock;
}

/** The features on their database: all of a server but its HTTP and its timers. */
export function createCore(parts: CoreParts, log: Services['log']) {
  const { settings, clock } = parts;
  const database = new Database(settings.DATABASE_URL, clock);
  const bus = new Bus(settings.DATABASE_URL, log);
  beginEpochsAfterOutages(database, bus);
  bus.onNetworkFailure(() => database.dropConnections());
  const services: Services = {
    ...parts,
    log,
    database,
    bus,
    tokens: new Tokens(settings.JWT_SECRET, clock),
    sockets: new Sockets(),
    networkGuard: new NetworkGuard(settings.ALLOWED_PRIVATE_NETWORKS),
  };

  const features = createFeatures(services);
  database.addObservers(features.flatMap((feature) => feature.observers ?? []));

  async function close() {
    for (const feature of features.toReversed()) await feature.stop?.();
    await bus.close();
    await database.close();
  }

  return { services, features, sweeps: features.flatMap(({ sweeps = [] }) => sweeps), close };
}
