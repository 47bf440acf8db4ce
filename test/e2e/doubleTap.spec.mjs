import { expect } from '@playwright/test';
import {
  getControl,
  openSetDetail,
  openTab,
  pressControl,
} from '../../scripts/support/pageActions.mjs';
import { openApp, test } from './fixtures.mjs';

const TAP_INTERVAL_MS = 250;

/**
 * Taps one point twice. The page's clock is paused, so the interval is exact on a
 * slow machine too.
 */
async function doubleTapPoint(page, { x, y }) {
  await page.clock.pauseAt(Date.now() + 60000);
  await page.mouse.click(x, y);
  // Layout and CSS animations run on real time.
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.click(x, y);
  await page.clock.runFor(1000);
}

async function getTapPoint(page, name) {
  const control = getControl(page, name);
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width * 0.75, y: y + height * 0.75 };
}

async function doubleTapControl(page, name) {
  await doubleTapPoint(page, await getTapPoint(page, name));
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page, 'demo');
});

test('a double tap on "Erase all data" does not confirm its dialog', async ({
  page,
}) => {
  await openTab(page, 'Settings');

  await doubleTapControl(page, /^Erase all data/);

  await expect(getControl(page, 'Cancel')).toBeEnabled();
});

test('a double tap on a Use next card leaves its sheet open', async ({
  page,
}) => {
  await doubleTapControl(page, /^Use next AA,/);

  await expect(getControl(page, 'Confirm')).toBeVisible();
});

test('a double tap on a row action does not reach the next row', async ({
  page,
}) => {
  await doubleTapControl(page, 'To charge queue, A2');

  await expect(getControl(page, 'To charge queue, T1')).toBeVisible();
});

test('a double tap on Back closes one screen', async ({ page }) => {
  await openSetDetail(page, 'A2');
  await pressControl(page, 'Edit');

  await doubleTapControl(page, 'Back');

  await expect(getControl(page, 'Edit')).toBeVisible();
});

test('a double tap on the backdrop of a dialog does not reach the control behind it', async ({
  page,
}) => {
  await openSetDetail(page, 'A2');
  const backButtonPoint = await getTapPoint(page, 'Back');
  await pressControl(page, 'Delete');
  await getControl(page, 'Cancel').hover();

  await doubleTapPoint(page, backButtonPoint);

  await expect(getControl(page, 'Edit')).toBeVisible();
});
