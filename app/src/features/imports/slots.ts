import type { ImportKind } from '@icm/domain/imports/kinds';
import { createSlot } from '../../navigation/slots';

/** Buttons for what to do once a file is in. */
export const afterImportSlot = createSlot<{ kind: ImportKind }>();
