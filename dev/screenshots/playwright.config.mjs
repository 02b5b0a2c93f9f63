import path from 'node:path';
import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config.mjs';
import { OUTPUT_DIRECTORY, SCENES_DIRECTORY } from './options.mjs';

const { features, scenePattern, languages, schemes, sizes, fontScale } =
  JSON.parse(process.env.SCREENSHOT_OPTIONS);

function createProject(language, size) {
  const [width, height] = size.split('x').map(Number);
  return {
    name: `${language}-${size}`,
    use: { language, viewport: { width, height } },
  };
}

export default defineConfig(testConfig, {
  testDir: SCENES_DIRECTORY,
  testMatch: features.map(feature => `scenes/${feature}.mjs`),
  grep: new RegExp(scenePattern, 'i'),
  outputDir: path.join(OUTPUT_DIRECTORY, 'failures', features.join('-')),
  use: { schemes, fontScale, hasSystemBars: true, deviceScaleFactor: 2 },
  projects: languages.flatMap(language =>
    sizes.map(size => createProject(language, size)),
  ),
});
