import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tooLarge, unreadableRequest } from '@icm/domain/problems/general';
import { minute } from '@icm/domain/time/durations';

async function* within(mostBytes: number, body: IncomingMessage) {
  let bytes = 0;
  body.setTimeout(minute);
  try {
    // The connection has to outlive a refusal, to carry it.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if ((bytes += chunk.length) > mostBytes) break;
      yield chunk;
    }
  } catch {
    throw unreadableRequest('the file did not arrive whole.');
  }
  body.setTimeout(0).resume();
  if (bytes > mostBytes) throw tooLarge(mostBytes);
}

/** Keeps a request's body on disk while it is in use, so that it can be read more than once. */
export async function withUpload<Result>(
  body: IncomingMessage,
  mostBytes: number,
  use: (path: string) => Promise<Result>,
) {
  const folder = await mkdtemp(join(tmpdir(), 'icm-import-'));
  try {
    const path = join(folder, 'upload');
    await writeFile(path, within(mostBytes, body));
    return await use(path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
