import { defineConfig } from 'vitest/config';

import { hasPostgres } from './server/test/postgres';
import { canRun } from './server/test/programs';

/** Thousands of requests that test routes or WordPress, not the engine: once is enough. */
const onOneEngine = ['**/{access,bad-input,wordpress}.test.ts'];

const onEngine = (engine: 'embedded' | 'postgres') => ({
  test: {
    name: engine,
    include: ['server/src/{features,backoffice}/**/*.test.ts', 'server/test/*.test.ts'],
    exclude: engine === 'embedded' && hasPostgres ? onOneEngine : [],
    env: {},
    globalSetup: 'server/test/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{core,audit,standins,wordpress-plugin}/**/*.test.ts',
            'app/test/*.test.ts',
            'server/src/{cli,platform,providers}/**/*.test.ts',
          ],
          testTimeout: 30_000,
          hookTimeout: 120_000,
        },
      },
      onEngine('embedded'),
      ...(canRun('The PostgreSQL suite', hasPostgres, 'apt-get install postgresql')
        ? [onEngine('postgres')]
        : []),
    ],
  },
});
