import type { Server } from './create-server';
import { exitWith, explained } from './startup-errors';

/** Starts a server for the life of this process. A signal lets requests in hand finish first. */
export async function serve(server: Server): Promise<string> {
  const address = await server.start().catch((error: unknown) => {
    throw explained(error, server.services.settings.DATABASE_URL);
  });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0), exitWith);
    });
  }
  return address;
}
