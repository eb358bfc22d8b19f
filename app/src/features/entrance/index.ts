import type { AppFeature } from '../../feature';
import { addresses } from '../../navigation/addresses';
import { AccountScreen } from './account-screen';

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
};
