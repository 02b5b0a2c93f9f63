import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../stack/prerequisites.mjs';

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 10;
const SHEET_STYLES = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, max-content);
    margin: 0; padding: 8px; background: #dde2ef; color: #0b1533; font: 600 15px sans-serif; }
  figure { margin: 8px; text-align: center; }
  figcaption { margin-top: 6px; }
  img { display: block; padding: 8px; border-radius: 56px; background: #0b1226; zoom: 0.5; }`;
const STRIP_STYLES = `${SHEET_STYLES}
  figcaption { display: none; }
  img { padding: 12px; border-radius: 96px; }`;

function renderFigure(file) {
  return `<figure>
    <img src="data:image/png;base64,${readFileSync(file, 'base64')}">
    <figcaption>${path.basename(file, '.png')}</figcaption>
  </figure>`;
}

function listPaths(directory) {
  return readdirSync(directory).map(name => path.join(directory, name));
}

function listScreenshots(variantDirectory) {
  return listPaths(variantDirectory).sort(
    (first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs,
  );
}

function splitIntoSheets(variantDirectory) {
  const files = listScreenshots(variantDirectory);
  const sheets = [];
  while (files.length > 0) {
    sheets.push({
      files: files.splice(0, SCREENSHOTS_PER_SHEET),
      outputFile: `${variantDirectory}-${sheets.length + 1}.png`,
    });
  }
  return sheets;
}

async function writeSheets(sheets, styles) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 2200, height: 900 },
  });
  for (const { files, outputFile } of sheets) {
    await page.setContent(
      `<!doctype html><style>${styles}</style>${files.map(renderFigure).join('')}`,
    );
    await page.locator('body').screenshot({ path: outputFile });
    console.log(path.relative(process.cwd(), outputFile));
  }
  await browser.close();
}

/** Writes `<variant>-<n>.png` beside each variant's directory of screenshots. */
export function writeContactSheets(featureDirectories) {
  const sheets = featureDirectories
    .filter(existsSync)
    .flatMap(listPaths)
    .flatMap(splitIntoSheets);
  return writeSheets(sheets, SHEET_STYLES);
}

/** Writes the screenshots of `variantDirectory` to `outputFile`, without captions. */
export function writeStrip(variantDirectory, outputFile) {
  const files = listScreenshots(variantDirectory);
  return writeSheets([{ files, outputFile }], STRIP_STYLES);
}
