import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

const PREVIEW_URL = `http://127.0.0.1:${process.env.PREVIEW_PORT ?? 8099}`;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: 'npm run serve:preview', url: PREVIEW_URL, reuseExistingServer: true },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots', testMatch: 'capture.ts' },
    { name: 'bench', testDir: 'bench/screens', testMatch: '*.bench.ts' },
  ],
});
