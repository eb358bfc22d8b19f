import type { AppFeature } from '../../feature';
import { addresses } from '../../navigation/addresses';
import { backgroundSlot } from '../../navigation/shell-slots';
import { AccountScreen } from './account-screen';
import { OfferPin } from './shared-device';

export const entranceFeature: AppFeature = {
  screens: [
    {
      path: addresses.account,
      title: 'Account',
      section: 'settings',
      listedAt: 10,
      component: AccountScreen,
    },
  ],
  fills: [backgroundSlot.fill(OfferPin)],
};
