// Plain JavaScript, since it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const sources = [
  'core/src',
  'audit/src',
  'server/src',
  'server/migrations',
  'standins/src',
  'app/src',
  'wordpress-plugin',
];

const changedAt = (path) => (existsSync(path) ? statSync(path).mtimeMs : 0);

/** Runs an npm command in the open, and ends this process if it fails. */
export function npm(...args) {
  const { status } = spawnSync('npm', args, {
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function installIfNeeded() {
  if (changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json')) return;
  console.log('Installing dependencies…');
  npm('ci', '--include=dev', '--ignore-scripts', '--loglevel=error');
}

export function buildIfNeeded() {
  const files = sources.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((path) => join(folder, path)),
  );
  const builtAt = changedAt('dist/assets/app/dist/index.html');
  if (['package-lock.json', ...files].every((path) => changedAt(path) <= builtAt)) return;
  console.log('Building…');
  npm('run', '-s', 'build');
}
