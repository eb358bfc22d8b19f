import { Worker } from 'node:worker_threads';
import { second } from '@icm/domain/time/durations';
import type { Services } from '../services';

const restartAfterMs = 5 * second;

/** Keeps the slow lanes running in a thread of their own. Returns the function that stops it. */
export function startSweepThread(entry: URL, { settings, clock, log }: Services) {
  let isStopping = false;
  let stopPresent: () => unknown;

  function launch() {
    const worker = new Worker(entry, { workerData: settings });
    worker.on('error', (error) => log.error({ err: error }, 'The sweep thread failed'));
    const exited = new Promise((resolve) => worker.once('exit', resolve)).then(() => {
      if (!isStopping) stopPresent = clock.after(restartAfterMs, launch);
    });
    stopPresent = () => {
      worker.postMessage('stop');
      return exited;
    };
  }

  launch();
  return async () => {
    isStopping = true;
    await stopPresent();
  };
}
