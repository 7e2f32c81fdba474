import { test as base, expect } from '@playwright/test';

import { startTestServer, type TestServer } from '../../server/test/server';
import { chromiumPath } from './chromium';

export { expect };

type ServerOptions = Parameters<typeof startTestServer>[0];

interface Fixtures {
  /** The real server with its stand-ins and clock. The tests of one file share it. */
  t: TestServer;
  /** For `test.use`, at the top of a file. */
  serverOptions: ServerOptions;
  noCrashes: void;
}

interface WorkerFixtures {
  running: { file?: string; server?: TestServer };
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverOptions: [{}, { option: true }],

  browser: [
    async ({ playwright, launchOptions, headless }, provide) => {
      base.skip(!chromiumPath, 'Chromium is not installed');
      const browser = await playwright.chromium.launch({ ...launchOptions, headless });
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],

  running: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, provide) => {
      const running: WorkerFixtures['running'] = {};
      await provide(running);
      await running.server?.close();
    },
    { scope: 'worker' },
  ],

  async t({ running, serverOptions }, provide, { file }) {
    if (running.file !== file) {
      await running.server?.close();
      Object.assign(running, { file, server: await startTestServer(serverOptions) });
    }
    await provide(running.server!);
  },

  baseURL: ({ t }, provide) => provide(t.url),

  noCrashes: [
    async ({ context }, provide) => {
      const crashes: string[] = [];
      context.on('weberror', (error) => crashes.push(String(error.error().stack)));
      await provide();
      expect(crashes).toEqual([]);
    },
    { auto: true },
  ],
});

/** For `test.use` or `page.setViewportSize`. */
export const phone = { width: 390, height: 844 };
