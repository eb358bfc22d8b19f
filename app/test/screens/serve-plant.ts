import { buildDemoPlant } from '../../../dev/demo-plant/index';
import { systemClock } from '../../../server/src/system-clock';
import { startServer, testParts } from '../../../server/test/support/server';

// Runs in a process of its own, because the phone presets replace the globals that a server needs.
async function main() {
  const server = await startServer({ clock: systemClock });
  await server.restart(() =>
    buildDemoPlant(testParts(server.databaseUrl, { clock: systemClock }), 7),
  );
  process.once('disconnect', () => server.stop());
  process.send(server.address);
}

main();
