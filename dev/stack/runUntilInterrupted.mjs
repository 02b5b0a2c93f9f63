import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

async function waitForFailure(signal) {
  if (!signal.aborted) {
    await once(signal, 'abort');
  }
  throw signal.reason;
}

/**
 * Creates a stack, calls `startStack` with it, and stops it on Ctrl-C or when one of its
 * processes exits. A failure prints one line and sets exit code 1.
 */
export async function runUntilInterrupted(createStack, startStack) {
  // The listeners stay, because npm forwards a second SIGINT after the terminal's.
  const interruption = new Promise(resolve =>
    STOP_SIGNALS.forEach(signal => process.on(signal, resolve)),
  );
  try {
    const stack = await createStack();
    const failure = startStack(stack).then(() =>
      waitForFailure(stack.processes.signal),
    );
    await Promise.race([interruption, failure]).finally(stack.stop);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
