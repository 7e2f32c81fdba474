import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';

const extension = extname(import.meta.url);
const isBuilt = extension === '.js';

/** A file that ships with the server, by its path in the repository. See `scripts/build.ts`. */
export const assetPath = (path: string) =>
  fileURLToPath(new URL(isBuilt ? `assets/${path}` : `../../../${path}`, import.meta.url));

/** Runs `<name>.worker.ts`, which lies beside the calling module, in a thread. */
export function startWorker(name: string, besideUrl: string, options: WorkerOptions = {}) {
  const url = new URL(`${name}.worker${extension}`, besideUrl);
  if (isBuilt) return new Worker(url, options);
  // Threads do not inherit the TypeScript loader.
  const boot = `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(url)})))`;
  return new Worker(boot, { ...options, eval: true, execArgv: [] });
}
