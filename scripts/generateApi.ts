import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { MOBILE_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../dev/paths';
import { checkServerPackages } from '../dev/prerequisites';
import { runScript } from '../dev/runScript';
import { ScriptError } from '../dev/ScriptError';
import { extractLimits, type JsonSchema } from './extractLimits';

const HEADER = '// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.';

async function buildSources(): Promise<[filePath: string, source: string][]> {
  const documentJson = execFileSync(PYTHON_PATH, ['-m', 'teian.openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const document: { components: { schemas: Record<string, JsonSchema> } } =
    JSON.parse(documentJson);
  // A request field with a default stays optional for the caller.
  const types = astToString(await openapiTS(documentJson, { defaultNonNullable: false }));
  const limits = JSON.stringify(extractLimits(document.components.schemas));
  return [
    [path.join(SERVER_DIRECTORY, 'openapi.json'), documentJson],
    [path.join(MOBILE_DIRECTORY, 'src/types/api.generated.ts'), `${HEADER}\n\n${types}`],
    [
      path.join(MOBILE_DIRECTORY, 'src/types/limits.generated.ts'),
      `${HEADER}\n\nexport const LIMITS = ${limits} as const;`,
    ],
  ];
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  checkServerPackages();
  for (const [filepath, source] of await buildSources()) {
    const content = await format(source, { ...(await resolveConfig(filepath)), filepath });
    if (!values.check) {
      await writeFile(filepath, content);
    } else if (content !== (await readFile(filepath, 'utf8'))) {
      throw new ScriptError(
        `${path.relative(ROOT_DIRECTORY, filepath)} is stale: run npm run generate:api`,
      );
    }
  }
}

void runScript(main);
