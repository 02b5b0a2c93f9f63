// Server schemas → server/openapi.json → src/api/generated/.
// With --check, writes nothing and fails if one of those files is outdated.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import ts from 'typescript';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/api/generated';

function exportOpenApiDocument() {
  const settings = parseEnv(fs.readFileSync('dev/dev.env', 'utf8'));
  const output = execFileSync('poetry', ['run', 'flask', 'spec'], {
    cwd: 'server',
    env: { ...process.env, ...settings },
  });
  return `${JSON.stringify(JSON.parse(output), null, 2)}\n`;
}

async function generateTypeScript(openApiDocument) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'ritpas-api-'));
  const schemaFile = path.join(directory, 'openapi.json');
  fs.writeFileSync(schemaFile, openApiDocument);
  try {
    return await generateEndpoints({
      schemaFile,
      apiFile: '../baseApi',
      apiImport: 'baseApi',
      exportName: 'api',
      hooks: { queries: true, lazyQueries: true, mutations: true },
      tag: true,
      encodePathParams: true,
    });
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

// The generator writes only TypeScript, which is split into JavaScript and type declarations.
function splitTypeScript(source) {
  const target = ts.ScriptTarget.ESNext;
  const { outputText } = ts.transpileModule(source, {
    compilerOptions: { target, module: ts.ModuleKind.ESNext },
  });
  const typeDeclarations = ts
    .createSourceFile('api.ts', source, target, true)
    .statements.filter(ts.isTypeAliasDeclaration)
    .map(statement => `${statement.getText()}\n`);
  return { javaScript: outputText, types: typeDeclarations.join('') };
}

const openApiDocument = exportOpenApiDocument();
const { javaScript, types } = splitTypeScript(
  await generateTypeScript(openApiDocument),
);
const contentByPath = {
  [OPENAPI_PATH]: openApiDocument,
  [`${OUTPUT_DIRECTORY}/api.js`]: javaScript,
  [`${OUTPUT_DIRECTORY}/types.d.ts`]: types,
};

for (const [filePath, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    fs.writeFileSync(filePath, content);
  } else if (fs.readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is outdated. Run npm run generate:api.`);
    process.exitCode = 1;
  }
}
