import type { Clock } from '@icm/domain/time/clock';
import { createServer, type ServerParts } from '../server/src/create-server';
import { serve } from '../server/src/serve';
import { outsideServices } from '../server/src/services/outside-services';
import { environment, readSettings } from '../server/src/settings';
import { systemClock } from '../server/src/system-clock';
import { logPushSender } from './log-push-sender';

const defaults = { JWT_SECRET: 'for development only, never for a real plant', LOG_LEVEL: 'warn' };

/** They reach no outside service, so that making the demo's past tells nobody of it. */
export function developmentParts(databaseUrl: string, clock: Clock): ServerParts {
  const settings = readSettings({ ...defaults, ...environment(), DATABASE_URL: databaseUrl });
  return { settings, clock, logger: { level: settings.LOG_LEVEL }, pushSenders: [] };
}

/** The real server with stand-ins handed in. */
export async function startDevServer(
  databaseUrl: string,
  webApp: ServerParts['webApp'],
): Promise<string> {
  const parts = developmentParts(databaseUrl, systemClock);
  const outside = outsideServices(parts.settings);
  const pushSenders = [...outside.pushSenders, logPushSender()];
  const address = await serve(createServer({ ...parts, ...outside, pushSenders, webApp }));
  console.log(
    `\nOpen ${address}\nThe first page takes a moment to bundle. Ctrl-C stops everything.\n`,
  );
  return address;
}
