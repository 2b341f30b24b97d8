import getPort from 'get-port';
import type { ChildProcess } from 'node:child_process';

import { startApiServer } from './apiServer';
import { stopProcess, type Command } from './processes';
import type { Inbox } from './smtp/Inbox';
import { startStandIns } from './standIns';

export interface BackendOptions extends Pick<Command, 'stdio'> {
  previewOrigins?: string[];
  /** Server settings that override the defaults. */
  environment?: Record<string, string>;
  uvicornArgs?: string[];
}

export interface Backend {
  apiUrl: string;
  databaseUrl: string;
  inbox: Inbox;
  standInUrl: string;
  getApiProcess: () => ChildProcess;
  restartApi: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Starts the API and the stand-ins on free ports, with email retries that do not wait. */
export async function startTemporaryBackend(
  databaseUrl: string,
  { previewOrigins = [], environment: overrides, uvicornArgs, stdio }: BackendOptions,
): Promise<Backend> {
  const standIns = await startStandIns({ smtpPort: 0, httpPort: 0, previewOrigins });
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: apiUrl,
    CORS_ORIGINS: previewOrigins.join(','),
    SMTP_PORT: String(standIns.smtpPort),
    EMAIL_RETRY_DELAYS_SECONDS: '0,0,0',
    ...overrides,
  };
  let apiProcess = await startApiServer({ port, environment, uvicornArgs, stdio });

  return {
    apiUrl,
    databaseUrl,
    inbox: standIns.inbox,
    standInUrl: standIns.url,
    getApiProcess: () => apiProcess,
    async restartApi() {
      await stopProcess(apiProcess);
      apiProcess = await startApiServer({ port, environment, uvicornArgs, stdio });
    },
    async stop() {
      await stopProcess(apiProcess);
      await standIns.stop();
    },
  };
}
