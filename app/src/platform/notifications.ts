import type { Notice } from '@icm/domain/notifications/notice';

export type Permission = 'granted' | 'denied' | 'unasked';

/** What a phone has for being reached while the app is closed. */
export interface RemotePush {
  /** Null where the app was built without a push service. */
  token: () => Promise<string | null>;
  /** The ids of notices that the system has shown by itself. */
  shownIds: () => Promise<string[]>;
  /** While the app is in front, the system hands it a push in place of showing it. */
  onReceived: (listener: (notice: Notice) => void) => () => void;
}

/** The system's own notifications. */
export interface Notifications {
  permission: () => Promise<Permission>;
  ask: () => Promise<unknown>;
  /** Opens the place where a refusal is undone. A browser does not let a page do that. */
  openSettings?: () => Promise<void>;
  /** Shows a notice outside the app, as far as that is permitted, and makes its sound. */
  announce: (notice: Notice, withSound: boolean) => Promise<unknown>;
  /** Also reports the notification whose tap started the app. */
  onOpened: (listener: (notice: Notice) => void) => () => void;
  remote?: RemotePush;
}
