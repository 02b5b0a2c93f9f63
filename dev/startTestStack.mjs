// `npm run test:stack`: one seeded stack that end-to-end and screenshot runs reuse.
import { rmSync, writeFileSync } from 'node:fs';
import { createTestStack } from './stack/createTestStack.mjs';
import { TEST_STACK_FILE } from './stack/paths.mjs';
import { runUntilInterrupted } from './stack/runUntilInterrupted.mjs';

async function startTestStack({ env, start }) {
  await start();
  writeFileSync(TEST_STACK_FILE, JSON.stringify(env), { mode: 0o600 });
  process.on('exit', () => rmSync(TEST_STACK_FILE, { force: true }));
  console.log(
    `The test stack is running at ${env.PUBLIC_URL}. Press Ctrl-C to remove it.`,
  );
}

await runUntilInterrupted(
  () => createTestStack(process.stdout),
  startTestStack,
);
