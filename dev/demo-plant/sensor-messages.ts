import type { IngestMessage } from '@icm/domain/readings/ingest';
import { day, hour, toInstant } from '@icm/domain/time/durations';
import { trait, type DemoPlant } from './plant';
import { valueAt } from './signals';

/** Passing troubles that raised an alert and cleared. All but the last night's were seen. */
export const upsets = [
  { tag: 'F302', point: 'Turbidity', rise: 0.31, ago: 71 * day, lasts: 2 * hour },
  { tag: 'P503', point: 'Bearing temperature', rise: 41, ago: 44 * day, lasts: hour },
  { tag: 'S101', point: 'Differential level', rise: 230, ago: 23 * day, lasts: 3 * hour },
  { tag: 'F302', point: 'Turbidity', rise: 0.27, ago: 12 * day, lasts: hour },
  { tag: 'B201', point: 'Outlet temperature', rise: 34, ago: 4.5 * day, lasts: hour },
  { tag: 'S101', point: 'Differential level', rise: 240, ago: 2 * day, lasts: 2 * hour },
  { tag: 'F305', point: 'Turbidity', rise: 0.26, ago: 9 * hour, lasts: hour },
].map((upset) => ({ ...upset, seen: upset.ago > day }));

const flatBattery = { device_id: 'WS-P504-2', lastHeardAgo: 6 * hour };

/** What each of the plant's sensors sends at a time. */
export function messagesAt({ machines, end }: DemoPlant, time: number): IngestMessage[] {
  const [age, ts] = [end - time, toInstant(time)];
  const underway = upsets.filter(({ ago, lasts }) => age <= ago && age > ago - lasts);

  return machines
    .flatMap(({ points }) => points)
    .flatMap((point) => {
      if (!point.sensor) return [];
      const { device_id } = point.sensor;
      const isFailing = device_id === flatBattery.device_id;
      if (isFailing && age < flatBattery.lastHeardAgo) return [];

      const upset = underway.find((one) => one.tag === point.tag && one.point === point.name);
      return {
        device_id,
        ts,
        value: valueAt(point, time, end, upset?.rise),
        battery_pct: (isFailing ? 2 : 11 + 79 * trait(device_id)) + age / (10 * day),
        rssi: -58 - 40 * trait(point.tag) + 2 * Math.sin(time),
      };
    });
}
