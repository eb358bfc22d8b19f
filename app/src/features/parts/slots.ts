import type { Part } from '@icm/domain/parts/part';
import { createSlot } from '../../navigation/slots';

/** Above the list of parts. */
export const aboveCatalogueSlot = createSlot();

/** Under the facts of a part. */
export const partDetailSlot = createSlot<{ part: Part }>();
