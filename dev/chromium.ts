import which from 'which';
import { environment } from '../server/src/settings';
import { StartupError } from '../server/src/startup-errors';

const usualNames = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** How Playwright starts the Chromium that is already on this machine. */
export function chromiumOptions(extraArgs: string[] = []) {
  const executablePath =
    environment().CHROMIUM_PATH ??
    usualNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new StartupError([
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.',
    ]);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic', ...extraArgs] };
}
