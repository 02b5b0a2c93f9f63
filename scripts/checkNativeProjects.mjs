// Runs the steps of a native build that need no SDK: autolinking and codegen.
import fs from 'node:fs';
import path from 'node:path';
import reactNativeConfig from '../react-native.config.js';
import {
  BUILD_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  reportProblems,
  runReactNativeCli,
} from './reactNativeCli.mjs';

function readManifest(directory) {
  const manifestPath = path.join(directory, 'package.json');
  return JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
}

/** Returns the manifests of the dependencies with native code, which all ship a podspec. */
function listNativeLibraries() {
  return Object.keys(readManifest(PROJECT_DIRECTORY).dependencies)
    .filter(name => name !== 'react-native')
    .map(name => path.join(PROJECT_DIRECTORY, 'node_modules', name))
    .filter(directory =>
      fs.readdirSync(directory).some(name => name.endsWith('.podspec')),
    )
    .map(readManifest);
}

function isExcluded(library, platform) {
  const override = reactNativeConfig.dependencies[library.name];
  return override?.platforms[platform] === null;
}

function findAutolinkingProblems(platform, libraries, cliConfig) {
  if (!cliConfig.project[platform]) {
    return [`the CLI finds no project in ${platform}/`];
  }
  return libraries
    .filter(({ name }) => !cliConfig.dependencies[name]?.platforms[platform])
    .map(({ name }) => `${name} is not autolinked`);
}

function findCodegenProblems(platform, libraries) {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedPaths = fs.readdirSync(outputDirectory, { recursive: true });
  const isGenerated = ({ codegenConfig }) =>
    codegenConfig.includesGeneratedCode ||
    generatedPaths.some(filePath => filePath.includes(codegenConfig.name));
  return libraries
    .filter(library => library.codegenConfig && !isGenerated(library))
    .map(({ name }) => `codegen generated nothing for ${name}`);
}

const cliConfig = JSON.parse(runReactNativeCli(['config']));

for (const platform of PLATFORMS) {
  const libraries = listNativeLibraries().filter(
    library => !isExcluded(library, platform),
  );
  const problems = [
    ...findAutolinkingProblems(platform, libraries, cliConfig),
    ...findCodegenProblems(platform, libraries),
  ];
  console.log(
    `${platform}: checked autolinking and codegen of ${libraries.length} native libraries`,
  );
  reportProblems(platform, problems);
}
