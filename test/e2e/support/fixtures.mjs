import { test as baseTest, expect } from '@playwright/test';
import { createApp } from './app.mjs';
import { createBackend } from './backend.mjs';
import { loadTranslations } from './translations.mjs';

// Messages about the browser itself, which a phone does not log.
const BROWSER_MESSAGE_PATTERNS = [
  /^Failed to load resource/,
  /^WebSocket connection to/,
];

function isAppProblem(message) {
  return (
    ['warning', 'error'].includes(message.type()) &&
    !BROWSER_MESSAGE_PATTERNS.some(pattern => pattern.test(message.text()))
  );
}

export const test = baseTest.extend({
  language: ['en', { option: true }],
  hasSystemBars: [false, { option: true }],

  locale: ({ language }, provide) => provide(language),
  t: async ({ language }, provide) => provide(await loadTranslations(language)),
  backend: ({ language }, provide) => provide(createBackend(language)),
  app: ({ page, hasSystemBars, language }, provide) =>
    provide(createApp(page, { hasSystemBars, language })),

  async page({ page, context }, provide) {
    const consoleProblems = [];
    page.on('pageerror', error => consoleProblems.push(error.stack));
    page.on('console', message => {
      if (isAppProblem(message)) {
        consoleProblems.push(message.text());
      }
    });
    // A link to another app is recorded in the device's `openedUrls`, and never loaded.
    await context.addInitScript(() => {
      window.open = () => null;
    });

    await provide(page);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(consoleProblems, 'console warnings and errors').toEqual([]);
  },
});

export { expect };
