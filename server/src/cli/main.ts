import { existsSync } from 'node:fs';

import { Command } from 'commander';

import { SetupError } from '../platform/setup-error';
import { auditCommand } from './audit';
import { demoCommand } from './demo';
import { doctorCommand } from './doctor';
import { backupCommand, restoreCommand, rotateKeyCommand } from './maintenance';
import { serveCommand } from './serve';

if (existsSync('.env')) process.loadEnvFile();

// Each command imports what it needs when it runs, so that none pays for the others.
const program = new Command('local-seo')
  .description('Local SEO Dashboard')
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(auditCommand)
  .addCommand(doctorCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(rotateKeyCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
