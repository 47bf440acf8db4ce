import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/support/chromium.mjs';

const port = process.env.TEST_PORT ?? 5183;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    // --bypass-lock lets the tests run beside a developer's own `npm run dev`.
    command: `npm run dev -- --port ${port} --strictPort --bypass-lock`,
    url: baseURL,
  },
});
