import { test as baseTest, expect } from '@playwright/test';

/** A console error, an uncaught exception or a request to another origin fails the test. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const violations = [];
    page.on('pageerror', error => violations.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && violations.push(message.text()),
    );
    await page.route(
      url => url.origin !== baseURL,
      route => {
        violations.push(
          `Request to another origin: url=${route.request().url()}`,
        );
        return route.abort();
      },
    );

    await runTest(page);

    expect(violations).toEqual([]);
  },
});

/** Loads the preview, then takes the browser offline, like a phone in airplane mode. */
export async function openApp(page, scenario) {
  await page.context().setOffline(false);
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await page.getByRole('heading').first().waitFor();
  await page.context().setOffline(true);
}
