// `npm run screenshots`: runs the scenes in scenes/ and writes contact sheets to screenshots/.
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { writeContactSheets } from './contactSheets.mjs';
import { OUTPUT_DIRECTORY, parseOptions } from './options.mjs';

const options = parseOptions();
const featureDirectories = options.features.map(feature =>
  path.join(OUTPUT_DIRECTORY, feature),
);
for (const directory of featureDirectories) {
  rmSync(directory, { recursive: true, force: true });
}

const { status } = spawnSync(
  'node_modules/.bin/playwright',
  ['test', `--config=${import.meta.dirname}`],
  {
    env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) },
    stdio: 'inherit',
  },
);
await writeContactSheets(featureDirectories);
process.exitCode = status ?? 1;
