import concurrently, { type CloseEvent } from 'concurrently';

import { findChromium } from '../dev/chromium';
import { getMaintenanceDatabaseUrl } from '../dev/database';
import { checkDatabaseServer, checkServerPackages } from '../dev/prerequisites';
import { runScript } from '../dev/runScript';
import { TEST_DATABASE_URL } from '../dev/settings';
import { ScriptError } from '../dev/ScriptError';

// The npm scripts of one stage run two at a time. Playwright has two workers of its own.
const STAGES = [
  ['test:app', 'check:bundles', 'test:server', 'typecheck', 'lint', 'check:format', 'check:api'],
  ['test:e2e'],
];

/** Runs every script, also after a failure, and returns the names of those that failed. */
async function runStage(scriptNames: string[]): Promise<string[]> {
  const env = { TEST_DATABASE_URL: getMaintenanceDatabaseUrl(TEST_DATABASE_URL) };
  const { result } = concurrently(
    scriptNames.map((name) => ({ name, command: `npm run --silent ${name}`, env })),
    { maxProcesses: 2, group: true, timings: true },
  );
  const closeEvents = await result.catch((events: CloseEvent[]) => events);
  return closeEvents.filter(({ exitCode }) => exitCode !== 0).map(({ command }) => command.name);
}

async function main(): Promise<void> {
  checkServerPackages();
  await checkDatabaseServer(TEST_DATABASE_URL);
  findChromium();

  const failedNames: string[] = [];
  for (const scriptNames of STAGES) failedNames.push(...(await runStage(scriptNames)));
  if (failedNames.length > 0) throw new ScriptError(`Failed: ${failedNames.join(', ')}`);
  console.log('All checks passed.');
}

void runScript(main);
