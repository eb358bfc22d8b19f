import { roleNames } from '@icm/domain/api/access';
import { compareText } from '@icm/domain/text/search';
import { users } from '@icm/domain/users/user';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { asField } from '../../forms/fields';
import { useLookup, useStoreValue } from '../../store/hooks';
import { selectRecords } from '../../store/records';
import type { State } from '../../store/store';
import { Picker, type PickerProps } from '../../ui/inputs/picker';

export const selectPeople = createSelector([(state: State) => selectRecords(state, users)], (all) =>
  [...all].sort((a, b) => compareText(a.display_name, b.display_name)),
);

const selectActiveUsers = createSelector([selectPeople], (people) =>
  people.filter(({ active }) => active),
);

export const useActiveUsers = () => useStoreValue(selectActiveUsers);

/** Gives a function from a user's id to their name. */
export function useUserName() {
  const userOf = useLookup(users);
  return useCallback((id: string | null | undefined) => userOf(id)?.display_name, [userOf]);
}

export function PersonPicker(props: Omit<PickerProps<string>, 'options'>) {
  const options = useActiveUsers().map(({ id, display_name, role }) => ({
    value: id,
    label: display_name,
    hint: roleNames[role],
  }));
  return <Picker options={options} {...props} />;
}

export const PersonField = asField(PersonPicker);
