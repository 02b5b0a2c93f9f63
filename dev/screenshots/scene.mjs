import path from 'node:path';
import { expect, test } from '../../test/e2e/support/fixtures.mjs';
import { OUTPUT_DIRECTORY } from './options.mjs';

const TRANSITION_DURATION_MS = 400;

async function waitUntilPainted(page) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() => document.fonts.ready);
  await expect(page.locator('canvas[aria-busy=true]:visible')).toHaveCount(0);
}

/** A Playwright test whose `capture(name)` saves the screen in each colour scheme. */
export const scene = test.extend({
  schemes: [[], { option: true }],
  fontScale: [1, { option: true }],

  async context({ context, fontScale }, provide) {
    await context.addInitScript(value => {
      window.fontScale = value;
    }, fontScale);
    await provide(context);
  },

  async capture({ page, schemes }, provide, { file, project }) {
    const feature = path.basename(file, '.mjs');

    await provide(async name => {
      for (const colorScheme of schemes) {
        const variant = `${project.name}-${colorScheme}`;
        await page.emulateMedia({ colorScheme });
        await waitUntilPainted(page);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, feature, variant, `${name}.png`),
        });
      }
    });
  },
});

export { expect };
