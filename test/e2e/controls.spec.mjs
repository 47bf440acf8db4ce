import { expect } from '@playwright/test';
import { runSteps, STATES } from '../../scripts/screenshots/states.mjs';
import { openApp, test } from './fixtures.mjs';

const AUDITED_STATES =
  /^(home-toast|home-no-sets|sheet-use|sheet-swap|sets-search|editor-new|detail-in-use|charge-readings|cell|settings|settings-import|launch-recovery)$/;
const CONTROL_SELECTOR =
  '#phone :is([tabindex="0"], button, input, textarea):not([aria-hidden=true], [aria-hidden=true] *)';

function listControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(elements =>
    elements.map(element => ({
      name: element.ariaLabel,
      size: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  );
}

for (const [stateName, scenario, ...steps] of STATES.filter(([name]) =>
  AUDITED_STATES.test(name),
)) {
  test.describe(`every control of ${stateName}`, () => {
    let controls;

    test.beforeEach(async ({ page }) => {
      await openApp(page, scenario);
      await runSteps(page, steps);
      await page.locator(CONTROL_SELECTOR).first().waitFor();
      controls = await listControls(page);
    });

    test('has an accessible name', () => {
      expect(controls.filter(({ name }) => !name)).toEqual([]);
    });

    test('has a touch target of at least 44 points', () => {
      expect(controls.filter(({ size }) => size < 44)).toEqual([]);
    });
  });
}
