// Builds the release bundle and its Hermes bytecode for each platform into build/<platform>/.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  getPackageDirectory,
  PLATFORMS,
  PROJECT_DIRECTORY,
  reportProblems,
  runReactNativeCli,
} from './reactNativeCli.mjs';

const MAX_BYTECODE_BYTES = 9_000_000;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test)\//;

const HERMES_COMPILER_PATH = path.join(
  getPackageDirectory('hermes-compiler'),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

function buildBundle(platform, bundlePath) {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds, which leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function listModulePaths(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

function findProblems(modulePaths, bytecodeBytes) {
  const problems = modulePaths
    .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `the release bundle includes ${modulePath}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `bytecodeBytes=${bytecodeBytes} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
  }
  return problems;
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const modulePaths = listModulePaths(bundlePath);
  const bytecodeBytes = fs.statSync(bytecodePath).size;
  console.log(
    `${platform}: ${modulePaths.length} modules,`,
    `JavaScript ${formatMegabytes(fs.statSync(bundlePath).size)},`,
    `bytecode ${formatMegabytes(bytecodeBytes)}`,
    `(target <= ${formatMegabytes(MAX_BYTECODE_BYTES)})`,
  );
  reportProblems(platform, findProblems(modulePaths, bytecodeBytes));
}
