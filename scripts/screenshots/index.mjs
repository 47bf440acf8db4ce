// Usage: npm run screenshots -- [--only <name pattern>] [--variant <name>]...
import { parseArgs } from 'node:util';
import { runWithPreview } from '../support/preview.mjs';
import { runSteps, STATES } from './states.mjs';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_WAIT_MS = 700;
const PHONE_VIEWPORT = { width: 390, height: 844 };

const VARIANTS = {
  light: { viewport: PHONE_VIEWPORT },
  dark: { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  'large-text': { viewport: PHONE_VIEWPORT, fontScale: 2 },
  medium: { viewport: { width: 360, height: 740 } },
  tablet: { viewport: { width: 820, height: 1180 } },
};

/** Extends the viewport by the overflow of the visible screen's scroll view. */
async function expandViewport(page) {
  const overflowHeight = await page.evaluate(() => {
    const scrollViews = [
      ...document.querySelectorAll('#phone div:not([aria-hidden=true] *)'),
    ].filter(element => window.getComputedStyle(element).overflowY === 'auto');
    return Math.max(
      0,
      ...scrollViews.map(
        element => element.scrollHeight - element.clientHeight,
      ),
    );
  });
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + overflowHeight });
}

async function captureState(
  page,
  variantName,
  [stateName, scenario, ...steps],
) {
  const { viewport, fontScale = 1 } = VARIANTS[variantName];
  await page.setViewportSize(viewport);
  await page.goto(
    `/?${new URLSearchParams({ fontScale, ...(scenario && { scenario }) })}`,
  );
  await page.locator('#phone svg').first().waitFor();
  await runSteps(page, steps);
  if (stateName.endsWith('.full')) {
    await expandViewport(page);
  }
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png`,
  });
}

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    variant: {
      type: 'string',
      multiple: true,
      default: ['light', 'dark', 'small', 'large-text'],
    },
  },
});
const states = STATES.filter(([stateName]) =>
  new RegExp(options.only).test(stateName),
);

await runWithPreview(({ browser, baseURL }) =>
  Promise.all(
    options.variant.map(async variantName => {
      const page = await browser.newPage({
        baseURL,
        colorScheme: VARIANTS[variantName].colorScheme,
        deviceScaleFactor: 2,
      });
      for (const state of states) {
        await captureState(page, variantName, state);
      }
    }),
  ),
);
console.log(
  `Captured ${states.length} states in ${options.variant.length} variants: ${OUTPUT_DIRECTORY}`,
);
