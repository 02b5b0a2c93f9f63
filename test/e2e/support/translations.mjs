import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths.mjs';

/** Resolves to i18next's `t` for the app's texts; keys include their namespace. */
export function loadTranslations(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n', language);
  const namespaces = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  return i18next.createInstance().init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  });
}
