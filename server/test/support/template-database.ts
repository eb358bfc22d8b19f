import { throwawayDatabase } from '../../../dev/databases';
import { createServer } from '../../src/create-server';
import { exitWith } from '../../src/startup-errors';
import { testParts } from './server';

/** Migrates once. Each test server then gets a copy, which is much quicker. */
export default async function createTemplateDatabase() {
  const template = await throwawayDatabase().catch(exitWith);
  try {
    const server = createServer(testParts(template.url));
    await server.start();
    await server.stop();
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}
