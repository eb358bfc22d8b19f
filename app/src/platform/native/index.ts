import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { commonPlatform } from '../common';
import type { Platform } from '../platform';
import { nativeFiles } from './files';
import { nativeNotifications } from './notifications';
import { sqliteStorage } from './sqlite-storage';

// The app probes its own server. NetInfo would otherwise call a public address.
NetInfo.configure({ reachabilityShouldRun: () => false });

const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativePlatform: Platform = {
  ...commonPlatform,
  ownServer: null,
  files: nativeFiles,
  notifications: nativeNotifications,
  openStorage: async (name) => sqliteStorage(await openDatabaseAsync(`${name}.db`)),

  secrets: {
    get: async (userId, name) =>
      (await SecureStore.getItemAsync(`${userId}.${name}`, keychain)) ?? undefined,
    set: (userId, name, value) =>
      value === null
        ? SecureStore.deleteItemAsync(`${userId}.${name}`, keychain)
        : SecureStore.setItemAsync(`${userId}.${name}`, value, keychain),
  },

  onWake(listener) {
    const stopWatchingNetwork = NetInfo.addEventListener(listener);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && listener(),
    );
    return () => {
      stopWatchingNetwork();
      foreground.remove();
    };
  },
};
