import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json';

const outdir = join(import.meta.dirname, process.argv[2] ?? 'dist');

await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/pages/pictures/painter.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  // Keeps what is imported lazily out of the start-up file.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Libraries load from node_modules, where their native code and data files are.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@kapitaso/')),
  logLevel: 'warning',
});

// The pages read these from beside their own code.
for (const folder of ['assets', 'styles']) {
  await cp(join(import.meta.dirname, 'src/pages', folder), join(outdir, folder), {
    recursive: true,
  });
}
