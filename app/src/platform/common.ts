import { toast } from 'burnt';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { CameraScanner } from './camera-scanner';
import { devicePhotos } from './device-photos';
import type { Platform } from './platform';

/** The parts that are the same on a phone and in a browser. */
export const commonPlatform = {
  clock: {
    now: () => Date.now(),
    after: (delayMs, run) => clearTimeout.bind(undefined, setTimeout(run, delayMs)),
  },
  randomId: randomUUID,
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  Scanner: CameraScanner,
  photos: devicePhotos,
  copy: setStringAsync,
  toast: ({ title, message, isError }) =>
    void toast({ title, message, preset: isError ? 'error' : 'done' }),
} satisfies Partial<Platform>;
