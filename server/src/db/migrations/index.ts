import sync from './001-sync';
import accounts from './002-accounts';
import equipment from './003-equipment';

/** Applied in the order of their names. */
export const migrations: Record<string, string> = {
  '001-sync': sync,
  '002-accounts': accounts,
  '003-equipment': equipment,
};
