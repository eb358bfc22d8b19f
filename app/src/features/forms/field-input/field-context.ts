import type { StopField } from '@icm/domain/forms/resolve';
import type { DisplayUnit } from '@icm/domain/units/units';
import { createContext } from 'react';
import { useProvided } from '../../../ui/use-provided';
import { useEntryValue, type LiveEntry } from './live-entry';
import type { Filling } from './use-filling';
import type { Past } from './use-past';

export interface OpenField {
  field: StopField;
  entry: LiveEntry;
  actions: Filling['actions'];
  hasKeypad: boolean;
}

interface JudgedField extends OpenField, Past {
  unit: DisplayUnit;
  /** More digits may follow, so the number is not judged yet. */
  isWaiting: boolean;
  isOutOfLimit: boolean;
}

/** A context, so that the next stop draws only the parts of a card that show something of it. */
export const FieldContext = createContext<JudgedField | null>(null);

export const useField = () => useProvided(FieldContext);

export function useAnswer() {
  const { field, entry } = useField();
  return useEntryValue(entry, ({ answers }) => answers[field.key]);
}
