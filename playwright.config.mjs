import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/prerequisites.mjs';

const TEST_DIRECTORY = path.join(import.meta.dirname, 'test/e2e');

export default defineConfig({
  testDir: TEST_DIRECTORY,
  testMatch: '*.spec.mjs',
  globalSetup: path.join(TEST_DIRECTORY, 'support/globalSetup.mjs'),
  // The tests share the simulators' switches and the charge points.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Amsterdam',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
});
