import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sum } from 'simple-statistics';

import { formatBytes, formatNumber, printTable } from '../benchmarks/support/output';
import { buildExpoCommand } from '../dev/expo';
import { MOBILE_DIRECTORY } from '../dev/paths';
import { runProcess } from '../dev/processes';
import { runScript } from '../dev/runScript';

const PLATFORMS = ['ios', 'android'];

// Source maps name each module by its path from the repository root.
const APP_MODULE_PATH = '/apps/mobile/src/App.tsx';
const DEVELOPMENT_MODULE_PATTERN =
  /^\/(benchmarks|dev|e2e|scripts|apps\/mobile\/src\/testing|node_modules\/react-(dom|native-web))\//;
// Metro keeps unused exports, so each of these package roots brings every locale, font or icon set.
const WHOLE_LIBRARY_PATTERN =
  /\/node_modules\/(date-fns\/(index|locale)|@expo-google-fonts\/\w+\/index|@expo\/vector-icons\/build\/Icons(Lazy)?)\.c?js$/;

// Expo ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface PlatformFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

function checkModules(platform: string, modulePaths: string[]): void {
  if (!modulePaths.includes(APP_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${APP_MODULE_PATH}`);
  }
  const forbiddenPaths = modulePaths.filter(
    (modulePath) =>
      DEVELOPMENT_MODULE_PATTERN.test(modulePath) || WHOLE_LIBRARY_PATTERN.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
}

async function checkBundle(
  outputDirectory: string,
  platform: string,
  { bundle, assets }: PlatformFiles,
): Promise<Record<string, string>> {
  const mapPath = path.join(outputDirectory, `${bundle}.map`);
  const { sources } = await readJson<{ sources: string[] }>(mapPath);
  checkModules(platform, sources);

  const formatSize = async (filePaths: string[]): Promise<string> => {
    const files = await Promise.all(
      filePaths.map((name) => stat(path.join(outputDirectory, name))),
    );
    return formatBytes(sum(files.map(({ size }) => size)));
  };
  const getAssetPaths = (extension: string): string[] =>
    assets.filter(({ ext }) => ext === extension).map((asset) => asset.path);
  return {
    Platform: platform,
    Modules: formatNumber(sources.length),
    [HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript']: await formatSize([bundle]),
    Fonts: await formatSize(getAssetPaths('ttf')),
    Video: await formatSize(getAssetPaths('mp4')),
    Total: await formatSize([bundle, ...assets.map((asset) => asset.path)]),
  };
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
    const { fileMetadata } = await readJson<{ fileMetadata: Record<string, PlatformFiles> }>(
      path.join(outputDirectory, 'metadata.json'),
    );
    const rows = await Promise.all(
      Object.entries(fileMetadata).map(([platform, files]) =>
        checkBundle(outputDirectory, platform, files),
      ),
    );
    printTable('Phone bundles, free of development code and whole-library imports', rows);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

void runScript(main);
