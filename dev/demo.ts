import { exitWith } from '../server/src/startup-errors';
import { systemClock } from '../server/src/system-clock';
import { createDatabase, developmentDatabaseUrl, dropDatabase, withSuffix } from './databases';
import { demoPassword } from './demo-plant/crew';
import { buildDemoPlant } from './demo-plant/index';
import { runLiveGateway } from './demo-plant/live-gateway';
import { developmentParts, startDevServer } from './dev-server';

async function main() {
  // The demo has a database of its own, made afresh so that its past ends now.
  const databaseUrl = withSuffix(developmentDatabaseUrl(), '_demo');
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);

  console.log('Making the demo plant. What was changed in an earlier demo is not kept.');
  const plant = await buildDemoPlant(developmentParts(databaseUrl, systemClock));
  const address = await startDevServer(databaseUrl);
  console.log(`Sign in as admin, planner or operator. The password is "${demoPassword}".\n`);
  await runLiveGateway(plant, address);
}

main().catch(exitWith);
