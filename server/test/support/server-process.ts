import { fork } from 'node:child_process';
import { once } from 'node:events';

/** A server in a process of its own, so that it can be killed outright. */
export async function startServerProcess(databaseUrl, nodeOptions = []) {
  const entry = new URL('server-process-entry.ts', import.meta.url);
  const child = fork(entry, [databaseUrl], { execArgv: [...nodeOptions, '--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [address] = await Promise.race([once(child, 'message'), exited]);
  if (typeof address !== 'string') throw new Error('The server process did not start.');
  return {
    address,
    kill: () => (child.kill('SIGKILL'), exited),
  };
}
