import sync from './001-sync';
import accounts from './002-accounts';
import equipment from './003-equipment';
import photos from './004-photos';
import readings from './005-readings';
import notifications from './006-notifications';
import gateways from './007-gateways';
import rounds from './008-rounds';
import parts from './009-parts';
import work from './010-work';
import purchasing from './011-purchasing';
import earlyWarning from './012-early-warning';
import handover from './013-handover';
import audit from './014-audit';

/** Applied in the order of their names. */
export const migrations: Record<string, string> = {
  '001-sync': sync,
  '002-accounts': accounts,
  '003-equipment': equipment,
  '004-photos': photos,
  '005-readings': readings,
  '006-notifications': notifications,
  '007-gateways': gateways,
  '008-rounds': rounds,
  '009-parts': parts,
  '010-work': work,
  '011-purchasing': purchasing,
  '012-early-warning': earlyWarning,
  '013-handover': handover,
  '014-audit': audit,
};
