import type { Command } from './processes';

/** Builds an Expo CLI command that needs no internet access. */
export function buildExpoCommand(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): Command {
  return {
    name: `expo ${args.join(' ')}`,
    executablePath: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: projectDirectory,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  };
}
