import { setTimeout as wait } from 'node:timers/promises';
import { largestBatch, type IngestMessage } from '@icm/domain/readings/ingest';
import { counted } from '@icm/domain/text/count';
import { second } from '@icm/domain/time/durations';
import { readOptions, usage, type Environment } from './options';
import { reportsFor } from './sources';
import { uplink } from './uplink';

const progressEveryMs = 900;

export async function runGateway(
  args: string[],
  environment: Environment,
  say: (line: string) => void,
) {
  const options = readOptions(args, environment);
  if (!options) return say(usage);
  const reports = await reportsFor(options);
  const send = uplink(options.address, options.secret);

  const due: IngestMessage[] = [];
  let sent = 0;
  let saidAt = -Infinity;
  async function sendDue() {
    const last = due.at(-1);
    sent += due.length;
    await send(due.splice(0));
    if (!last || performance.now() - saidAt < progressEveryMs) return;
    saidAt = performance.now();
    say(`${last.ts}  ${last.value}`);
  }

  // Reports that fall due while one is being sent go together, so any rate can be kept.
  let nextAt = performance.now();
  for (const report of reports) {
    if (nextAt > performance.now() || due.length >= largestBatch) {
      await sendDue();
      await wait(Math.max(0, nextAt - performance.now()));
    }
    due.push(...report.map((part) => ({ device_id: options.device, ...options.health, ...part })));
    nextAt += second / options.rate;
  }
  await sendDue();
  say(`The server accepted ${counted(sent, 'reading')} from ${options.device}.`);
}
