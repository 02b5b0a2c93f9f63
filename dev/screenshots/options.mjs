import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY } from '../stack/paths.mjs';

export const SCENES_DIRECTORY = path.join(import.meta.dirname, 'scenes');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const MAX_FONT_SCALE = 4;

function selectValues(optionName, allowedValues, values = []) {
  const unknownValue = values.find(value => !allowedValues.includes(value));
  if (unknownValue) {
    throw new Error(
      `Unknown ${optionName} "${unknownValue}": use ${allowedValues.join(', ')}.`,
    );
  }
  return values.length > 0 ? values : allowedValues;
}

function parseFontScale(text) {
  const fontScale = Number(text);
  if (!(fontScale >= 1 && fontScale <= MAX_FONT_SCALE)) {
    throw new Error(
      `Invalid font-scale "${text}": use a number from 1 to ${MAX_FONT_SCALE}.`,
    );
  }
  return fontScale;
}

/** Parses `[feature...] [--scene REGEX] [--language L] [--scheme S] [--size WxH] [--font-scale N]`. */
export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scene: { type: 'string', default: '' },
      language: { type: 'string', multiple: true },
      scheme: { type: 'string', multiple: true },
      size: { type: 'string', multiple: true },
      'font-scale': { type: 'string', default: '1' },
    },
  });
  const features = readdirSync(SCENES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.mjs'))
    .map(fileName => path.basename(fileName, '.mjs'));

  return {
    scenePattern: values.scene,
    features: selectValues('feature', features, positionals),
    languages: selectValues('language', ['en', 'nl'], values.language),
    schemes: selectValues('scheme', ['light', 'dark'], values.scheme),
    sizes: selectValues('size', ['390x844', '320x568'], values.size),
    fontScale: parseFontScale(values['font-scale']),
  };
}
