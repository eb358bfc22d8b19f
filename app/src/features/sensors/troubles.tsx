import { formatAge } from '@icm/domain/time/durations';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Badge, conditions, type BadgeProps } from '../../ui/badge';
import type { SensorStatus } from './health';

const lowBatteryPercent = 20;

export const isBatteryLow = ({ battery_pct }: SensorStatus) =>
  battery_pct !== null && battery_pct <= lowBatteryPercent;

export const isReporting = ({ isStale, last_seen }: SensorStatus) => !isStale && last_seen !== null;

/** Worst first. */
const troubles: { badge: BadgeProps; affects: (sensor: SensorStatus) => boolean }[] = [
  { badge: conditions.stale, affects: ({ isStale }) => isStale },
  {
    badge: { label: 'Error', tone: 'warning', icon: CircleAlert },
    affects: ({ last_error }) => last_error !== null,
  },
  {
    badge: { label: 'Clock wrong', tone: 'warning', icon: ClockAlert },
    affects: ({ clock_wrong }) => clock_wrong,
  },
  { badge: { label: 'Low battery', tone: 'warning', icon: BatteryLow }, affects: isBatteryLow },
  {
    badge: { label: 'Waiting', icon: Hourglass },
    affects: ({ isStale, last_seen }) => !isStale && last_seen === null,
  },
];

/** 0 is the worst. */
export function troubleRank(sensor: SensorStatus) {
  const rank = troubles.findIndex(({ affects }) => affects(sensor));
  return rank === -1 ? troubles.length : rank;
}

export const hasTrouble = (sensor: SensorStatus) => troubleRank(sensor) < troubles.length;

export const TroubleBadges = ({ sensor, most }: { sensor: SensorStatus; most?: number }) =>
  troubles
    .filter(({ affects }) => affects(sensor))
    .slice(0, most)
    .map(({ badge }) => <Badge key={badge.label} {...badge} />);

export const radioInWords = ({
  battery_pct,
  rssi,
}: Pick<SensorStatus, 'battery_pct' | 'rssi'>) => ({
  battery: battery_pct === null ? null : `${battery_pct}%`,
  signal: rssi === null ? null : `${rssi} dBm`,
});

export const healthInWords = (sensor: SensorStatus, now: number) => ({
  ...radioInWords(sensor),
  lastSeen: sensor.last_seen === null ? 'never' : formatAge(sensor.last_seen, now),
});
