import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const PLATFORMS = ['ios', 'android'];
export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

export function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** Runs `react-native <cliArguments>` and returns its standard output. Throws on failure. */
export function runReactNativeCli(cliArguments) {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Prints each problem and makes the process exit with status 1 if there is any. */
export function reportProblems(platform, problems) {
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
