import { buildIfNeeded, installIfNeeded, npm } from './prepare.js';

installIfNeeded();
npm('run', 'lint');
npm('run', 'types');
buildIfNeeded();
npm('exec', '--', 'vitest', 'run');
npm('test', '-w', 'app');
npm('run', 'export:native', '-w', 'app');
npm('run', 'e2e');
