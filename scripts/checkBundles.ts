import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildExpoCommand } from '../dev/expo';
import { MOBILE_DIRECTORY } from '../dev/paths';
import { runProcess } from '../dev/processes';
import { runScript } from '../dev/runScript';

const PLATFORMS = ['ios', 'android'];

// Source maps name each module by its path from the repository root.
const APP_MODULE_PATH = '/apps/mobile/src/App.tsx';
const DEVELOPMENT_MODULE_PATTERN =
  /^\/(benchmarks|dev|e2e|scripts|apps\/mobile\/src\/testing|node_modules\/react-(dom|native-web))\//;

// Expo ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

async function checkBundle(outputDirectory: string, platform: string): Promise<void> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapFileName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map')) ?? '';
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(path.join(bundleDirectory, mapFileName), 'utf8'),
  );

  if (!sources.includes(APP_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${APP_MODULE_PATH}`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}

async function main(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'teian-bundles-'));
  const args = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ];
  try {
    await runProcess(
      buildExpoCommand(MOBILE_DIRECTORY, args, { EXPO_PUBLIC_API_URL: 'https://api.example.com' }),
    );
    for (const platform of PLATFORMS) await checkBundle(outputDirectory, platform);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

void runScript(main);
