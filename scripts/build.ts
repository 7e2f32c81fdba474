// Builds dist/: the bundled server, its worker threads and the files that it ships with.
// `npm run build -- server` leaves the web app as it is.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import manifest from '../package.json';

/** Read at run time through `assetPath`. */
const assets = ['app/dist', 'server/migrations', 'server/assets', 'wordpress-plugin'];

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path));

if (process.argv[2] !== 'server') {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npm', ['run', '-s', 'export:web', '-w', 'app'], { env, stdio: 'inherit' });
  for (const path of filesIn('app/dist').filter((file) => file.endsWith('.js'))) {
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), { level: 9 }));
  }
}

rmSync('dist', { recursive: true, force: true });
const workers = filesIn('server/src').filter((path) => path.endsWith('.worker.ts'));
const { metafile } = await build({
  entryPoints: [
    { in: 'server/src/cli/main.ts', out: 'local-seo' },
    ...workers.map((path) => ({ in: path, out: basename(path, '.ts') })),
  ],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The root's dependencies are those that load files of their own, and cannot be bundled.
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
  },
  metafile: true,
  logLevel: 'warning',
});

// Bundled, such an import has only a default export, which tests that run from source never see.
for (const [file, { imports }] of Object.entries(metafile.inputs)) {
  const lazy = imports.find(
    ({ kind, path }) => kind === 'dynamic-import' && metafile.inputs[path]?.format === 'cjs',
  );
  if (lazy && !file.includes('node_modules')) {
    throw new Error(
      `${file} imports ${lazy.original} lazily. Import a module of ours that re-exports it.`,
    );
  }
}

const command = `#!/usr/bin/env node\n${readFileSync('dist/local-seo.js', 'utf8')}`;
rmSync('dist/local-seo.js');
writeFileSync('dist/local-seo.js', command, { mode: 0o755 });
for (const asset of assets.filter((path) => existsSync(path))) {
  const filter = (path: string) => !path.endsWith('.ts');
  cpSync(asset, join('dist/assets', asset), { recursive: true, filter });
}
