import { createSlot } from '../../navigation/slots';

/** Below a person's own preferences, on the first page of Settings. */
export const settingsSlot = createSlot();

/** The buttons of the People page. */
export const peopleActionSlot = createSlot();
