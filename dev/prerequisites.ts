import getPort from 'get-port';
import { spawnSync } from 'node:child_process';

import { queryDatabaseServer } from './database';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { ScriptError } from './ScriptError';

export function checkServerPackages(): void {
  // With --no-index, pip fails unless every locked version is already installed.
  const args = ['install', '--dry-run', '--no-index', '--isolated', '-r', 'requirements-dev.lock'];
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'pip', ...args], { cwd: SERVER_DIRECTORY });
  if (status !== 0) {
    throw new ScriptError(
      "The server's Python packages are missing or outdated. Run: npm run install:server",
    );
  }
}

export async function checkDatabaseServer(databaseUrl: string): Promise<void> {
  if (!/^postgres(ql)?:\/\/.+\/[^/?]+/.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new ScriptError(
      'DATABASE_URL must have the form postgresql://user:password@host:port/database.',
    );
  }
  await queryDatabaseServer(databaseUrl, 'SELECT 1');
}

export async function checkPorts(portsByVariableName: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(portsByVariableName)) {
    if (!Number.isInteger(port) || port < 1024 || port > 65535) {
      throw new ScriptError(`${variableName} must be a port number from 1024 to 65535.`);
    }
    if ((await getPort({ port })) !== port) {
      throw new ScriptError(
        `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
      );
    }
  }
}
