import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));

/** Starts the built `local-seo` with only these settings, away from any `.env`. */
export function startCommand(args: string[], env: object, program = `${root}dist/local-seo.js`) {
  const child = spawn(process.execPath, [program, ...args], {
    cwd: tmpdir(),
    env: { PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  return {
    child,
    ended,
    /** The address that it prints once it is up. */
    ready: () =>
      new Promise<string>((resolve, reject) => {
        const look = () => {
          const url = /running at (\S+)\n/.exec(output)?.[1];
          if (url) resolve(url);
          else child.stdout.once('data', look);
        };
        look();
        void ended.then(() => reject(new Error(output)));
      }),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export const runCommand = (args: string[], env: object) => startCommand(args, env).ended;
