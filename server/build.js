import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: [
    'src/main.ts',
    'src/reset-password.ts',
    'src/sweep-worker.ts',
    'src/files/pdf-worker.js',
    'src/tables/workbook-worker.js',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is the one dependency that is compiled in.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@icm/domain'),
});
