import type { FeatureFactory } from '../../feature';
import { forgetOldChanges } from './changes';
import { exportRoute } from './export';
import { latestRoute } from './latest';
import { LatestPusher } from './latest-push';
import { listRoute } from './list';
import { newestRoute } from './newest';
import { followSensorEdits, lockUnitOnceRead } from './observers';
import { packEndedDays } from './pack-sweep';
import { renewNextPartition } from './partitions';

export const readingsFeature: FeatureFactory = (services) => {
  const pusher = new LatestPusher(services);
  return {
    routes: [listRoute, latestRoute, exportRoute, newestRoute],
    observers: [lockUnitOnceRead, followSensorEdits],
    sweeps: [
      { name: 'pack ended days', lane: 'upkeep', run: packEndedDays },
      { name: 'forget old history changes', lane: 'upkeep', run: forgetOldChanges },
      {
        name: 'renew the next partition',
        lane: 'upkeep',
        run: (_site, now) => renewNextPartition(services.database, now),
      },
    ],
    stop: () => pusher.stop(),
  };
};
