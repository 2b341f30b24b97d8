import type { ChildProcess } from 'node:child_process';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { runProcess, startProcess, type Command } from './processes';
import { SERVER_ENVIRONMENT } from './settings';

interface ApiServerOptions extends Pick<Command, 'stdio'> {
  port: number;
  /** Server settings, added to `SERVER_ENVIRONMENT`. */
  environment: Record<string, string>;
  uvicornArgs?: string[];
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runProcess({
    name: 'Alembic',
    executablePath: PYTHON_PATH,
    args: ['-m', 'alembic', '--quiet', 'upgrade', 'head'],
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl },
  });
}

export function startApiServer({
  port,
  environment,
  uvicornArgs = [],
  stdio,
}: ApiServerOptions): Promise<ChildProcess> {
  const app = ['teian.main:create_app', '--factory'];
  return startProcess(
    {
      name: 'The API',
      executablePath: PYTHON_PATH,
      args: ['-m', 'uvicorn', ...app, `--port=${port}`, '--log-level=warning', ...uvicornArgs],
      cwd: SERVER_DIRECTORY,
      env: { ...SERVER_ENVIRONMENT, ...environment },
      stdio,
    },
    `http://127.0.0.1:${port}/health`,
  );
}
