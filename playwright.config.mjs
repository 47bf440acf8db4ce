import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/support/chromium.mjs';

const VITE_ARGUMENTS =
  '--config dev/vite.config.mjs --mode development --logLevel error --outDir ../build/test-preview';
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
  // A development build keeps React's warnings and, unlike the dev server, never reloads mid-test.
  webServer: {
    command: `vite build ${VITE_ARGUMENTS} && vite preview ${VITE_ARGUMENTS} --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    url: baseURL,
    timeout: 180000,
  },
});
