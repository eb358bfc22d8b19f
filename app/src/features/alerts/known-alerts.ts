import { alerts, type Alert } from '@icm/domain/alerts/alert';
import { acknowledgeAlert, acknowledgeAlerts, type SeenAlert } from '@icm/domain/alerts/commands';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { emptyTable, recordIn } from '../../store/cache';
import { selectOutbox, type OutboxItem } from '../../store/outbox-items';
import { selectRecords } from '../../store/records';
import type { State } from '../../store/store';

function acknowledgedBy({ name, request, effects }: OutboxItem): SeenAlert[] {
  if (name === acknowledgeAlerts.name) return (request.body as { alerts: SeenAlert[] }).alerts;
  if (name !== acknowledgeAlert.name) return [];
  return effects.map(({ id }) => ({ ...(request.body as SeenAlert), id }));
}

/** An acknowledgement that is stuck in the outbox must not hide an alert that has since worsened. */
export const selectKnownAlerts = createSelector(
  [
    (state: State) => selectRecords(state, alerts),
    (state: State) => state.cache.tables[alerts.name] ?? emptyTable,
    selectOutbox,
  ],
  (withPending, confirmed, outbox) => {
    const seen = new Map(outbox.flatMap(acknowledgedBy).map(({ id, revision }) => [id, revision]));
    return withPending.map((alert) => {
      if ((seen.get(alert.id) ?? alert.revision) === alert.revision) return alert;
      const { acked_at, acked_by } = recordIn(confirmed, alert.id) as Alert;
      return { ...alert, acked_at, acked_by };
    });
  },
  // Any command changes the outbox, and the whole plant's condition is worked out from this list.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
