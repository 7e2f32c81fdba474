import { Command, Option } from 'commander';

import type { ServerRole } from '../server';
import { closeOnSignal } from './lifetime';

async function serve({ role }: { role: ServerRole }) {
  const { systemClock } = await import('../platform/clock');
  const { readConfig } = await import('../platform/config');
  const { listen } = await import('../platform/http/listener');
  const { refuseUnsafeSettings } = await import('../platform/unsafe-settings');
  const { startServer } = await import('../server');

  const config = readConfig(process.env);
  refuseUnsafeSettings(config, process.env, role);
  const listener = await listen(config.HOST, config.PORT);
  const server = await startServer(listener, {
    env: process.env,
    clock: systemClock,
    role,
    warmUp: true,
  });
  closeOnSignal(server.close);
  console.log(`Local SEO Dashboard is running at ${server.deps.publicUrl}`);
}

export const serveCommand = new Command('serve')
  .description('run the server, with settings from the environment or .env')
  .addOption(
    new Option('--role <role>', 'what this process does')
      .choices(['api', 'worker', 'all'])
      .default('all'),
  )
  .action(serve);
