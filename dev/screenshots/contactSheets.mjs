import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../stack/prerequisites.mjs';

const COLUMN_COUNT = 4;
const SCREENSHOTS_PER_SHEET = 8;
const STYLES = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, max-content);
    margin: 0; padding: 8px; background: #dde2ef; color: #0b1533; font: 600 15px sans-serif; }
  figure { margin: 8px; text-align: center; }
  img { display: block; margin-bottom: 12px; border: 8px solid #0b1226; border-radius: 56px; zoom: 0.5; }`;

function renderFigure(file) {
  return `<figure>
    <img src="data:image/png;base64,${readFileSync(file, 'base64')}">
    ${path.basename(file, '.png')}
  </figure>`;
}

function listPaths(directory) {
  return readdirSync(directory).map(name => path.join(directory, name));
}

async function writeVariantSheets(page, variantDirectory) {
  const files = listPaths(variantDirectory).sort(
    (first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs,
  );
  for (let sheetNumber = 1; files.length > 0; sheetNumber += 1) {
    const figures = files.splice(0, SCREENSHOTS_PER_SHEET).map(renderFigure);
    const sheetFile = `${variantDirectory}-${sheetNumber}.png`;
    await page.setContent(
      `<!doctype html><style>${STYLES}</style>${figures.join('')}`,
    );
    await page.locator('body').screenshot({ path: sheetFile });
    console.log(path.relative(process.cwd(), sheetFile));
  }
}

/** Writes `<variant>-<n>.png` beside each variant's directory of screenshots. */
export async function writeContactSheets(featureDirectories) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 1800, height: 900 },
  });
  for (const directory of featureDirectories
    .filter(existsSync)
    .flatMap(listPaths)) {
    await writeVariantSheets(page, directory);
  }
  await browser.close();
}
