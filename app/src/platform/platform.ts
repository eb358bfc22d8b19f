import type { Clock } from '@icm/domain/time/clock';
import type { ComponentType } from 'react';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Secrets, Storage } from './storage';

export interface ScannerProps {
  torch: boolean;
  onCode: (text: string) => void;
  /** The person denied the camera, or the device has none. */
  onUnavailable: () => void;
}

export interface Toast {
  title: string;
  message?: string;
  isError?: boolean;
}

/** Everything that the app needs from the device that it runs on. An entry point hands it in. */
export interface Platform {
  clock: Clock;
  randomId: () => string;
  /** The server that served the app. A phone has none, and asks for the address. */
  ownServer: string | null;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: (url: string) => WebSocket;
  /** Calls back when the network changes or the app comes to the front. */
  onWake: (listener: () => void) => () => void;
  openStorage: (name: string) => Promise<Storage>;
  secrets: Secrets;
  files: Files;
  photos: Photos;
  notifications: Notifications;
  copy: (text: string) => Promise<unknown>;
  Scanner: ComponentType<ScannerProps>;
  toast: (toast: Toast) => void;
  /** Where toasts are drawn, on a platform that has none of its own. */
  Toaster?: ComponentType;
}
