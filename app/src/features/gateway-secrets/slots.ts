import { createSlot } from '../../navigation/slots';

/** Under the list of secrets. */
export const gatewaysSlot = createSlot();
