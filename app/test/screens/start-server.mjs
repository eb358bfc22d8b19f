import { fork } from 'node:child_process';
import process from 'node:process';
import { URL } from 'node:url';

export default async function startServer() {
  const child = fork(`${import.meta.dirname}/serve-plant.ts`, {
    cwd: new URL('../../..', import.meta.url),
    execArgv: ['--import', 'tsx'],
  });
  process.env.PLANT_SERVER = await new Promise((resolve, reject) => {
    child
      .once('message', resolve)
      .once('exit', () => reject(new Error('The server did not start.')));
  });
  // The server stops when this process ends and their channel closes.
  child.unref();
  child.channel.unref();
}
