import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { isAvailable } from '../../../dev/stack/availability.mjs';
import { createTestStack } from '../../../dev/stack/createTestStack.mjs';
import {
  TEST_STACK_FILE,
  VITE_CONFIG_FILE,
} from '../../../dev/stack/paths.mjs';

async function getStack() {
  const env =
    existsSync(TEST_STACK_FILE) && JSON.parse(readFileSync(TEST_STACK_FILE));
  if (env && (await isAvailable(`${env.PUBLIC_URL}/health`))) {
    console.log(`Using the running test stack at ${env.PUBLIC_URL}.`);
    return { env, start: async () => {}, stop: async () => {} };
  }
  return createTestStack(process.stdout);
}

async function startPreview(outDir) {
  const config = {
    configFile: VITE_CONFIG_FILE,
    build: { outDir, emptyOutDir: true },
    preview: { port: 0 },
  };
  await build(config);
  return preview(config);
}

/** Starts the stack and a built preview, and passes their URLs to the workers in `process.env`. */
export default async function setUpStack() {
  const stack = await getStack();
  const outDir = await mkdtemp(path.join(tmpdir(), 'ritpas-preview-'));
  let previewServer;

  async function tearDownStack() {
    await previewServer?.close();
    await rm(outDir, { recursive: true });
    await stack.stop();
  }

  try {
    const { PUBLIC_URL, VITE_PUBLIC_URL, SIMULATORS_URL, CONTROL_URL } =
      stack.env;
    Object.assign(process.env, {
      PUBLIC_URL,
      VITE_PUBLIC_URL,
      SIMULATORS_URL,
      CONTROL_URL,
    });
    await stack.start();
    previewServer = await startPreview(outDir);
    process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];
  } catch (error) {
    await tearDownStack();
    throw error;
  }
  return tearDownStack;
}
