import type { Alert } from '@icm/domain/alerts/alert';
import { isActive, isNotSeen, isOpen, worstFirst } from '@icm/domain/alerts/status';
import { createSelector } from '@reduxjs/toolkit';
import { useStoreValue } from '../../store/hooks';
import { selectKnownAlerts } from './known-alerts';

export const viewNames = {
  open: 'Open',
  active: 'Active',
  unseen: 'Cleared, not seen',
  all: 'All',
};
export type AlertView = keyof typeof viewNames;

export const alertsAddress = (view: AlertView) => `/alerts?show=${view}`;

/** Each is worst first, and then newest first. */
export const selectAlertViews = createSelector(
  [selectKnownAlerts],
  (unsorted): Record<AlertView, Alert[]> => {
    const all = [...unsorted].sort(worstFirst);
    return {
      all,
      open: all.filter(isOpen),
      active: all.filter(isActive),
      unseen: all.filter(isNotSeen),
    };
  },
);

export const useAlertViews = () => useStoreValue(selectAlertViews);

/** An early warning is old news beside an alert that says its point has reached a limit. */
export function overtakenAmong(alerts: Alert[]): (alert: Alert) => boolean {
  const atLimit = new Set(
    alerts.flatMap(({ kind, point_id }) => (kind === 'limit' ? point_id : [])),
  );
  return ({ kind, point_id }) => kind === 'early_warning' && atLimit.has(point_id);
}
