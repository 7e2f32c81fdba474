import { buildIfNeeded, installIfNeeded, npm } from './setup.js';

// The configuration imports TypeScript without extensions, like the rest of the source.
process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';

installIfNeeded();
npm('run', 'lint');
npm('run', 'types');
buildIfNeeded();
npm('exec', '--', 'vitest', 'run');
npm('test', '-w', 'app');
npm('run', 'export:native', '-w', 'app');
npm('run', 'e2e');
