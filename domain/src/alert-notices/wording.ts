import { severityNames, type Alert, type Severity } from '../alerts/alert';
import { severityRank } from '../alerts/status';
import { groupBy } from '../lists/group-by';
import type { Notice } from '../notifications/notice';
import { counted } from '../text/count';
import { displayUnit } from '../units/units';

/** An alert with the names that a notice needs. */
export interface NamedAlert extends Pick<
  Alert,
  'id' | 'severity' | 'value' | 'limit' | 'side' | 'delayed' | 'message' | 'cleared_at'
> {
  asset_name: string;
  point_name: string;
  unit: string;
}

export type Wording = Omit<Notice, 'id' | 'created_at'>;

/** More alerts of one severity than this, at one moment, share a notice. */
const mostToldApart = 3;

const nouns: Record<Severity, string> = {
  alarm: 'alarm',
  warning: 'warning',
  early_warning: 'early warning',
  stale: 'stale sensor',
};

function whatHappened({ value, limit, side, severity, message, point_name, unit }: NamedAlert) {
  if (severity === 'stale') return `The sensor for ${point_name} has stopped reporting.`;
  if (value === null || limit === null || side === null) return message ?? point_name;
  const shown = displayUnit(unit, 'as_recorded');
  return `${point_name} read ${shown.format(value)}. Its ${side} limit is ${shown.format(limit)}.`;
}

const one = (alert: NamedAlert): Wording => ({
  category: alert.severity,
  title: `${severityNames[alert.severity]}: ${alert.asset_name}`,
  body: [
    whatHappened(alert),
    alert.delayed && 'The reading arrived late.',
    alert.cleared_at && 'It has since cleared.',
  ]
    .filter(Boolean)
    .join(' '),
  data: { alert_id: alert.id },
});

function several(category: Severity, alerts: NamedAlert[]): Wording {
  const assets = [...new Set(alerts.map(({ asset_name }) => asset_name))];
  const unnamed = assets.splice(mostToldApart).length;
  return {
    category,
    title: counted(alerts.length, nouns[category]),
    body: assets.join(', ') + (unnamed > 0 ? ` and ${counted(unnamed, 'more asset')}` : ''),
    data: { alert_id: alerts[0]?.id, alert_count: alerts.length },
  };
}

/** The notices that tell of these alerts, worst first. */
export function noticesAbout(alerts: NamedAlert[]): Wording[] {
  return [...groupBy(alerts, ({ severity }) => severity)]
    .sort(([a], [b]) => severityRank(a) - severityRank(b))
    .flatMap(([severity, alike]) =>
      alike.length > mostToldApart ? several(severity, alike) : alike.map(one),
    );
}

export const remindersAbout = (alarms: NamedAlert[], open_min: number): Wording[] =>
  noticesAbout(alarms).map((notice) => ({
    ...notice,
    title: `${notice.title}, not acknowledged for ${open_min} min`,
    data: { ...notice.data, open_min },
  }));
