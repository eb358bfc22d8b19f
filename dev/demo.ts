import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Settings } from '../server/src/settings';
import { exitWith, explained } from '../server/src/startup-errors';
import { systemClock } from '../server/src/system-clock';
import { startBundler } from './bundler';
import { createDatabase, developmentDatabaseUrl, dropDatabase, withSuffix } from './databases';
import { demoPassword } from './demo-plant/crew';
import { buildDemoPlant } from './demo-plant/index';
import { brokerHost } from './demo-plant/live-broker';
import { runLiveGateway } from './demo-plant/live-gateway';
import { developmentParts, startDevServer } from './dev-server';

/** A taken port is better heard of before the plant is made than after. */
async function tryPort({ HOST, PORT, DATABASE_URL }: Settings) {
  const listener = createServer().listen(PORT, HOST);
  await once(listener, 'listening').catch((error: unknown) => {
    throw explained(error, DATABASE_URL);
  });
  await once(listener.close(), 'close');
}

async function main() {
  // The demo has a database of its own, made afresh so that its past ends now.
  const databaseUrl = withSuffix(developmentDatabaseUrl(), '_demo');
  const parts = developmentParts(databaseUrl, systemClock);
  await tryPort(parts.settings);
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);

  console.log('Making the demo plant. What was changed in an earlier demo is not kept.');
  const webApp = await startBundler();
  const plant = await buildDemoPlant(parts);
  // With the password known to all, the server may call this machine only if no other can sign in.
  const hasBroker = parts.settings.HOST === brokerHost;
  if (hasBroker) {
    const networks = [...parts.settings.ALLOWED_PRIVATE_NETWORKS, `${brokerHost}/32`];
    process.env.ALLOWED_PRIVATE_NETWORKS = networks.join();
  }
  const address = await startDevServer(databaseUrl, webApp);
  console.log(`Sign in as admin, planner or operator. The password is "${demoPassword}".\n`);
  await runLiveGateway(plant, address, hasBroker);
}

main().catch(exitWith);
