import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './bundler';

// Exports the iOS, Android and web bundles, and reads in their source maps, and in the built
// server's, which files went into them.

const tooling = /^[./]*(dev|e2e|bench|\w+\/test)\//;

async function checkMapsIn(folder: string) {
  const maps = (await readdir(folder, { recursive: true })).filter((file) =>
    file.endsWith('.js.map'),
  );
  if (maps.length === 0) throw new Error(`${folder} holds no bundle.`);
  for (const file of maps) {
    const { sources } = JSON.parse(await readFile(path.join(folder, file), 'utf8')) as {
      sources: string[];
    };
    const strays = sources.filter((source) => tooling.test(source));
    if (strays.length > 0) throw new Error(`${file} holds tooling: ${strays.join(', ')}`);
    console.log(`${path.basename(folder)}/${file}: ${sources.length} files, none of them tooling`);
  }
}

const output = await mkdtemp(path.join(tmpdir(), 'icm-bundles-'));
try {
  const expo = runExpo([
    'export',
    '--platform',
    'all',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    output,
  ]);
  expo.stdout.resume();
  const [exitCode] = (await once(expo, 'exit')) as [number];
  if (exitCode !== 0) throw new Error('The bundles could not be exported.');
  for (const platform of ['ios', 'android', 'web'])
    await checkMapsIn(path.join(output, '_expo/static/js', platform));
  await checkMapsIn('server/dist');
} finally {
  await rm(output, { recursive: true, force: true });
}
