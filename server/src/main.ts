import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createServer } from './create-server';
import { builtWebApp } from './http/built-web-app';
import { serve } from './serve';
import { outsideServices } from './services/outside-services';
import { environment, readSettings } from './settings';
import { exitWith, StartupError } from './startup-errors';
import { systemClock } from './system-clock';

async function main() {
  const settings = readSettings(environment());
  const webFolder = fileURLToPath(new URL('../../app/dist', import.meta.url));
  if (!existsSync(webFolder))
    throw new StartupError(['The web app is not built. Run: npm run build']);

  await serve(
    createServer({
      ...outsideServices(settings),
      settings,
      clock: systemClock,
      logger: { level: settings.LOG_LEVEL },
      webApp: builtWebApp(webFolder),
      sweepWorker: new URL('sweep-worker.js', import.meta.url),
    }),
  );
}

main().catch(exitWith);
