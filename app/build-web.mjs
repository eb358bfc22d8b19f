import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import process from 'node:process';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(process.execPath, [expo, 'export', '--platform', 'web'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

// The service worker keeps every file, so that the app starts with no network.
await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // Workbox's default ignores node_modules, under which Expo puts fonts and the scanner.
  globIgnores: ['metadata.json'],
  swDest: 'dist/service-worker.js',
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|ingest|health|metrics)(\/|\?|$)/],
  maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
});

for (const file of await readdir('dist', { recursive: true })) {
  if (/\.(js|ttf|wasm)$/.test(file))
    await writeFile(`dist/${file}.gz`, gzipSync(await readFile(`dist/${file}`)));
}
