import { updateUser } from '@icm/domain/users/commands';
import type { AppFeature } from '../../feature';
import { addresses } from '../../navigation/addresses';
import { PeopleScreen } from './people-screen';
import { PreferencesScreen } from './preferences-screen';

export const usersFeature: AppFeature = {
  screens: [
    {
      path: '/settings',
      title: 'General',
      section: 'settings',
      listedAt: 0,
      component: PreferencesScreen,
    },
    {
      path: addresses.people,
      title: 'People',
      section: 'settings',
      listedAt: 20,
      access: updateUser.access,
      component: PeopleScreen,
    },
  ],
};
