import { oneOf } from '@icm/domain/api/collection';
import { points } from '@icm/domain/points/point';
import { siteDateOf } from '@icm/domain/time/site-time';
import { byUrgency, finishedAt, isInInbox, isUnfinished } from '@icm/domain/work-orders/rules';
import { workOrders, type WorkOrder } from '@icm/domain/work-orders/work-order';
import { createSelector } from '@reduxjs/toolkit';
import { useNow, useTimezone } from '../../session/hooks';
import { useServerData } from '../../session/server-data';
import { useStoreValue } from '../../store/hooks';
import { selectRecord, selectRecords, selectRecordsWhere } from '../../store/records';
import type { State } from '../../store/store';

const selectOrders = (state: State) => selectRecords(state, workOrders);
const finishTimeOf = (order: WorkOrder) => Date.parse(finishedAt(order) ?? '');

const selectFinished = createSelector([selectOrders], (all) =>
  all.filter(finishedAt).sort((a, b) => finishTimeOf(b) - finishTimeOf(a)),
);
const selectUnfinished = createSelector([selectOrders], (all) =>
  all.filter(isUnfinished).sort(byUrgency),
);
const selectInbox = createSelector([selectUnfinished], (orders) => orders.filter(isInInbox));

/** Most urgent first. */
export const useUnfinishedOrders = () => useStoreValue(selectUnfinished);
export const useFinishedOrders = () => useStoreValue(selectFinished);
export const useInbox = () => useStoreValue(selectInbox);

export function* pointsUnderWork(state: State) {
  for (const { asset_id } of selectUnfinished(state)) {
    for (const { id } of selectRecordsWhere(state, points, 'asset_id', asset_id)) yield id;
  }
}

export const useToday = () => siteDateOf(useNow(), useTimezone());

const getOrder = oneOf(workOrders);

/** An order from the device or, when it finished long ago, from the server. */
export function useOrder(id: string) {
  const kept = useStoreValue(
    (state) =>
      selectRecord(state, workOrders, id) ??
      selectRecords(state, workOrders).find(({ merged_ids }) => merged_ids.includes(id)),
  );
  const { data, error, refetch } = useServerData(getOrder, { id }, { enabled: !kept });
  return { data: kept ?? data, error, refetch };
}
