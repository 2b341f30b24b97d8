import { lanNetwork } from 'lan-network';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { migrateDatabase, startApiServer } from './apiServer';
import { createDatabaseIfMissing, dropDatabase } from './database';
import { buildExpoCommand } from './expo';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './paths';
import { checkDatabaseServer, checkPorts, checkServerPackages } from './prerequisites';
import { startProcess } from './processes';
import { runScript } from './runScript';
import { ScriptError } from './ScriptError';
import { seedIfEmpty } from './seed/seed';
import { DATABASE_URL, EMAIL_RETRY_DELAYS_SECONDS, PORTS } from './settings';
import { LOOPBACK_ADDRESS, startStandIns } from './standIns';
import { TEST_LOGINS } from './testLogins';

const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}`;
const PREVIEW_ORIGINS = [PREVIEW_URL, `http://127.0.0.1:${PORTS.PREVIEW_PORT}`];

function startApi(publicUrl: string, hasPhone: boolean): Promise<ChildProcess> {
  return startApiServer({
    port: PORTS.API_PORT,
    environment: {
      DATABASE_URL,
      PUBLIC_URL: publicUrl,
      CORS_ORIGINS: PREVIEW_ORIGINS.join(','),
      SMTP_PORT: String(PORTS.SMTP_PORT),
      EMAIL_RETRY_DELAYS_SECONDS: EMAIL_RETRY_DELAYS_SECONDS.join(','),
    },
    // A phone connects from the local network.
    uvicornArgs: [
      `--host=${hasPhone ? '0.0.0.0' : LOOPBACK_ADDRESS}`,
      '--reload',
      '--reload-dir=teian',
    ],
  });
}

function startPreview(standInUrl: string): Promise<ChildProcess> {
  const command = buildExpoCommand(
    PREVIEW_DIRECTORY,
    ['start', '--localhost', `--port=${PORTS.PREVIEW_PORT}`],
    {
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORTS.API_PORT}`,
      EXPO_PUBLIC_STAND_IN_URL: standInUrl,
    },
  );
  return startProcess(
    { ...command, stdio: ['ignore', 'ignore', 'inherit'] },
    `${PREVIEW_URL}/status`,
  );
}

/** Metro bundles on the first request, which would otherwise leave the browser blank meanwhile. */
async function bundlePreview(): Promise<void> {
  console.log('Bundling the preview…');
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  await (await fetch(`${PREVIEW_URL}${bundlePath}`)).blob();
}

function startExpoForPhones(publicUrl: string): Promise<ChildProcess> {
  const command = buildExpoCommand(
    MOBILE_DIRECTORY,
    ['start', '--go', `--port=${PORTS.EXPO_PORT}`],
    {
      EXPO_PUBLIC_API_URL: publicUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(publicUrl).hostname,
    },
  );
  // Expo takes the terminal for its QR code and keyboard commands.
  return startProcess(
    { ...command, stdio: 'inherit' },
    `http://localhost:${PORTS.EXPO_PORT}/status`,
  );
}

function printSummary(publicUrl: string, standInUrl: string, hasPhone: boolean): void {
  const phoneUrl = `exp://${new URL(publicUrl).hostname}:${PORTS.EXPO_PORT}`;
  const rows = [
    ['Preview', PREVIEW_URL],
    ...(hasPhone ? [['Phone', `${phoneUrl} (open it in Expo Go)`]] : []),
    ['API', publicUrl],
    ['Inbox', `${standInUrl} (SMTP on port ${PORTS.SMTP_PORT})`],
    ['Email retries', `after ${EMAIL_RETRY_DELAYS_SECONDS.join(', ')} seconds`],
    ...TEST_LOGINS.map(({ role, email, password }) => [role, `${email} / ${password}`]),
  ];
  const lines = rows.map(([label = '', value]) => `  ${label.padEnd(15)}${value}`);
  console.log(['', 'Teian is running. Ctrl-C stops everything.', '', ...lines, ''].join('\n'));
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' }, 'no-phone': { type: 'boolean' } },
  });
  const hasPhone = !flags['no-phone'];

  checkServerPackages();
  await checkDatabaseServer(DATABASE_URL);
  const { EXPO_PORT, ...portsWithoutPhone } = PORTS;
  await checkPorts(hasPhone ? PORTS : portsWithoutPhone);

  if (flags.reset) await dropDatabase(DATABASE_URL);
  await createDatabaseIfMissing(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  await seedIfEmpty(DATABASE_URL);

  const host = hasPhone
    ? (await lanNetwork({ noProbe: true, noDhcp: true })).address
    : LOOPBACK_ADDRESS;
  const publicUrl = process.env.PUBLIC_URL || `http://${host}:${PORTS.API_PORT}`;
  const standIns = await startStandIns({
    smtpPort: PORTS.SMTP_PORT,
    httpPort: PORTS.INBOX_PORT,
    previewOrigins: PREVIEW_ORIGINS,
  });
  const serverProcesses = await Promise.all([
    startApi(publicUrl, hasPhone),
    startPreview(standIns.url),
    ...(hasPhone ? [startExpoForPhones(publicUrl)] : []),
  ]);
  const firstExit = Promise.race(serverProcesses.map((child) => once(child, 'exit')));
  // Expo reads Ctrl-C as a key and exits, so its exit has to end this script at any moment.
  const isRunning = await Promise.race([
    bundlePreview().then(() => true),
    firstExit.then(() => false),
  ]);
  if (isRunning) printSummary(publicUrl, standIns.url, hasPhone);
  const [exitCode] = await firstExit;
  if (exitCode) throw new ScriptError(`A development server exited with code ${exitCode}`);
}

void runScript(main);
