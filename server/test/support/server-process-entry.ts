import { createServer } from '../../src/create-server';
import { systemClock } from '../../src/system-clock';
import { testParts } from './server';

// Timers run fast, so that sweeps overlap with the faults and with the other process's sweeps.
const clock = { ...systemClock, after: (delayMs, run) => systemClock.after(delayMs / 50, run) };

process.on('disconnect', () => process.exit());
process.send(await createServer(testParts(process.argv[2], { clock, logger: false })).start());
