// Installs the package outside the checkout, from its file and from a git URL, and uses it.
// NODE_24 may name a second Node to start it with.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { startWebsite } from '@local-seo/standins/website/website';

const dir = mkdtempSync(join(tmpdir(), 'local-seo-package-'));
const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

function install(name: string, source: string) {
  const project = join(dir, name);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{}');
  npm(project, 'install', source);
  const installed = readdirSync(join(project, 'node_modules'));
  for (const tool of ['esbuild', 'typescript', 'tsx', 'expo', 'react-native']) {
    assert(!installed.includes(tool), `${tool} was installed`);
  }
  const files = readdirSync(join(project, 'node_modules/local-seo'), {
    recursive: true,
    encoding: 'utf8',
  });
  assert.deepEqual(
    files.filter((file) => /\.tsx?$/.test(file)),
    [],
  );
  return project;
}

function start(node: string, project: string, args: string[], env = {}) {
  const child = spawn(node, [join(project, 'node_modules/.bin/local-seo'), ...args], {
    cwd: project,
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return { child, lines: createInterface({ input: child.stdout }), ended: once(child, 'close') };
}

async function checkServer(node: string, project: string, command: string, env = {}) {
  const { child, lines, ended } = start(node, project, [command], env);
  try {
    const [line] = (await Promise.race([once(lines, 'line'), ended])) as [string];
    const url = /http\S+/.exec(line)?.[0];
    assert(url, `${command} printed no address`);
    const read = async (path: string) => (await fetch(url + path)).text();
    assert.match(await read('/readyz'), /ok/);
    assert.match(await read('/reviews'), /<div id="root">/);
    assert.match(await read('/api/openapi.json'), /\/api\/v1\/performance/);
  } finally {
    child.kill();
  }
  assert.deepEqual(await ended, [0, null]);
}

async function check(node: string, project: string) {
  await checkServer(node, project, 'demo');
  await checkServer(node, project, 'serve', {
    GOOGLE_CLIENT_ID: 'id',
    GOOGLE_CLIENT_SECRET: 'secret',
  });
  const website = await startWebsite({});
  let output = '';
  for await (const line of start(node, project, ['audit', website.url, '--json']).lines)
    output += line;
  await website.close();
  assert((JSON.parse(output) as { pagesCrawled: number }).pagesCrawled > 5);
  const version = execFileSync(node, ['--version'], { encoding: 'utf8' }).trim();
  console.log(
    `demo, serve and audit work on Node ${version}, installed from ${project.slice(dir.length + 1)}`,
  );
}

try {
  npm('.', 'pack', '--pack-destination', dir);
  const fromFile = install('file', join(dir, readdirSync(dir)[0]!));
  await check(process.execPath, fromFile);
  if (process.env.NODE_24) await check(process.env.NODE_24, fromFile);
  await check(
    process.execPath,
    install(
      'git',
      `git+${pathToFileURL('.').href}#${execFileSync('git', ['rev-parse', 'HEAD'], { encoding: 'utf8' }).trim()}`,
    ),
  );
} finally {
  rmSync(dir, { recursive: true, force: true });
}
