import { exitWith } from '../server/src/startup-errors';
import { startBundler } from './bundler';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './databases';
import { startDevServer } from './dev-server';

async function main() {
  const databaseUrl = developmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await startDevServer(databaseUrl, await startBundler());
}

main().catch(exitWith);
