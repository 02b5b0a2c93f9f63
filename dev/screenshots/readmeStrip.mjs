// `npm run screenshots:readme`: writes the README's strip from the overview scenes.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../stack/paths.mjs';
import { writeStrip } from './contactSheets.mjs';
import { OUTPUT_DIRECTORY } from './options.mjs';

execFileSync(
  process.execPath,
  [
    path.join(import.meta.dirname, 'start.mjs'),
    'overview',
    '--language=en',
    '--size=390x844',
    '--scheme=light',
  ],
  { stdio: 'inherit' },
);
await writeStrip(
  path.join(OUTPUT_DIRECTORY, 'overview/en-390x844-light'),
  path.join(ROOT_DIRECTORY, 'docs/images/screenshots.png'),
);
