import { chromium } from '@playwright/test';
import { build, preview } from 'vite';
import { findChromiumPath } from './chromium.mjs';

const VITE_OPTIONS = { configFile: 'dev/vite.config.mjs', logLevel: 'error' };

/** Serves a production build of the preview on loopback while `task({ browser, baseURL })` runs. */
export async function runWithPreview(task) {
  await build(VITE_OPTIONS);
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const server = await preview(VITE_OPTIONS);
  try {
    return await task({ browser, baseURL: server.resolvedUrls.local[0] });
  } finally {
    await browser.close();
    await server.close();
  }
}
