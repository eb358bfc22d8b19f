import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import { notFound } from '@icm/domain/problems/general';
import type { FastifyPluginAsync } from 'fastify';
import WebSocket from 'ws';
import { isApiAddress, wantsPage } from '../server/src/http/built-web-app';
import { exitWith, StartupError } from '../server/src/startup-errors';

const appFolder = new URL('../app/', import.meta.url);

export function runExpo(args: string[]) {
  return spawn(process.execPath, [createRequire(appFolder).resolve('expo/bin/cli'), ...args], {
    cwd: appFolder,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export async function freePort(preferred = 0): Promise<number> {
  const listener = createServer().listen(preferred);
  try {
    await once(listener, 'listening');
  } catch {
    return freePort();
  }
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function relay(browser: WebSocket, bundlerUrl: string) {
  const bundler = new WebSocket(bundlerUrl);
  browser.pause();
  bundler.once('open', () => browser.resume());
  for (const [from, to] of [
    [browser, bundler],
    [bundler, browser],
  ] as const) {
    from.on('message', (data, binary) => to.send(data, { binary }));
    from.on('close', () => to.terminate()).on('error', () => to.terminate());
  }
}

async function untilAnswering(upstream: string) {
  const answers = () =>
    fetch(`${upstream}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await answers())) await wait(200);
}

/** The bundler does nothing until it is asked for the page's script. */
async function bundleAhead(upstream: string) {
  const page = await fetch(upstream, { headers: { accept: 'text/html' } });
  const [, script] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  if (script) await (await fetch(new URL(script, upstream))).arrayBuffer();
}

const proxyTo =
  (upstream: string, ready: Promise<void>): FastifyPluginAsync =>
  async (http) => {
    for (const path of ['/hot', '/message']) {
      http.webSockets.route(path, (socket) => relay(socket, upstream + path));
    }
    http.addHook('onRequest', async (request) => {
      if (isApiAddress(request)) throw notFound('address');
      await ready;
    });
    await http.register(proxy, {
      upstream,
      httpMethods: ['GET', 'POST'],
      // The bundler would take a screen under /assets for one of its own files.
      handler: (request, reply, path, options) =>
        reply.from(wantsPage(request) ? '/' : path, options),
    });
  };

/** Runs Expo's bundler for as long as this process runs. A server given the result serves its app. */
export async function startBundler(): Promise<FastifyPluginAsync> {
  const port = await freePort(8081);
  const upstream = `http://localhost:${port}`;
  const expo = runExpo(['start', '--port', String(port)]);
  // Expo's own greeting names its port, at which the app would find no server.
  expo.stdout.on(
    'data',
    (text: Buffer) => /Bundled|error|failed/i.test(text.toString()) && process.stdout.write(text),
  );
  expo.once('exit', (code) => code && exitWith(new StartupError(["Expo's bundler stopped."])));
  // Asked politely, it would say goodbye into a closed pipe, and die with a stack trace.
  process.once('exit', () => expo.kill('SIGKILL'));

  const ready = untilAnswering(upstream);
  // If this fails, so will the first page, which shows why.
  ready.then(() => bundleAhead(upstream)).catch(() => null);
  return proxyTo(upstream, ready);
}
