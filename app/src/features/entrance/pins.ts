import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Secrets } from '../../platform/storage';

// A PIN stops a colleague from working under the wrong name. It never leaves the device, where the
// token lies beside it, so a slow hash would add nothing.

export const pinPattern = /^\d{4,8}$/;
const triesAllowed = 5;

interface StoredPin {
  hash: string;
  triesLeft: number;
}

export function pinOf(secrets: Secrets, userId: string) {
  const hashOf = (pin: string) => bytesToHex(sha256(utf8ToBytes(userId + pin)));
  const read = async () =>
    JSON.parse((await secrets.get(userId, 'pin')) ?? 'null') as StoredPin | null;
  const write = (stored: StoredPin) => secrets.set(userId, 'pin', JSON.stringify(stored));
  const set = (pin: string) => write({ hash: hashOf(pin), triesLeft: triesAllowed });

  return {
    set,
    /** Zero also for someone who has no PIN. Either way they need their password. */
    triesLeft: async () => (await read())?.triesLeft ?? 0,

    async matches(pin: string): Promise<boolean> {
      const stored = await read();
      if (!stored?.triesLeft) return false;
      // Counted before it is judged, so that killing the app wins no extra try.
      await write({ ...stored, triesLeft: stored.triesLeft - 1 });
      if (stored.hash !== hashOf(pin)) return false;
      await set(pin);
      return true;
    },

    /** For when the person has given their password. */
    async unlock() {
      const stored = await read();
      if (stored) await write({ ...stored, triesLeft: triesAllowed });
    },
  };
}
