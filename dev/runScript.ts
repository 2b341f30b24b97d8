import { constants } from 'node:os';

import { stopAllProcesses } from './processes';
import { ScriptError } from './ScriptError';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

function waitForStopSignal(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
}

/** Runs `main` until it ends or a stop signal arrives, then stops its processes and exits. */
export async function runScript(main: () => Promise<void>): Promise<never> {
  const exitCode = await Promise.race([waitForStopSignal(), main().then(() => 0)]).catch(
    (error: unknown) => {
      console.error(error instanceof ScriptError ? error.message : error);
      return 1;
    },
  );
  await stopAllProcesses();
  process.exit(exitCode);
}
