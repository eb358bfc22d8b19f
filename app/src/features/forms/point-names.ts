import type { FormField } from '@icm/domain/forms/field';
import { pointNameKey, type StopField } from '@icm/domain/forms/resolve';
import { groupBy } from '@icm/domain/lists/group-by';
import { points } from '@icm/domain/points/point';
import { counted } from '@icm/domain/text/count';
import { compareText } from '@icm/domain/text/search';
import { createSelector } from '@reduxjs/toolkit';
import { useLookup, useStoreValue } from '../../store/hooks';
import { selectRecords } from '../../store/records';
import type { State } from '../../store/store';

export const selectPoints = (state: State) => selectRecords(state, points);

const selectPointsByName = createSelector([selectPoints], (all) =>
  groupBy(all, ({ name }) => pointNameKey(name)),
);

export const selectPointNameOptions = createSelector([selectPointsByName], (groups) =>
  [...groups]
    .map(([key, named]) => ({
      value: key,
      label: named[0]?.name ?? key,
      hint: `On ${counted(named.length, 'asset')}`,
    }))
    .sort((a, b) => compareText(a.label, b.label)),
);

/** The fields as they could be at some stop, with the unit and limits of any point of that name. */
export function useExampleFields(fields: readonly FormField[]): StopField[] {
  const [byName, pointOf] = [useStoreValue(selectPointsByName), useLookup(points)];
  return fields.map((field) => ({
    ...field,
    point: pointOf(field.point_id) ?? byName.get(pointNameKey(field.point_name ?? ''))?.[0] ?? null,
  }));
}
