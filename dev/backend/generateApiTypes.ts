import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTypeScript, { astToString } from 'openapi-typescript';

import { getBackendEnvironment, ROOT_DIRECTORY } from './environment';
import { exitWithError } from './prerequisiteError';
import { runFlask } from './python';

const GENERATED_NOTICE =
  '// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function buildContentByPath(): Promise<Record<string, string>> {
  const document = await runFlask(['spec', '--indent', '2'], getBackendEnvironment());
  const types = await openapiTypeScript(document, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  return {
    'backend/openapi.json': `${document}\n`,
    'mobile/src/api/schema.ts': GENERATED_NOTICE + astToString(types),
  };
}

async function generateApiTypes(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [relativePath, content] of Object.entries(await buildContentByPath())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!options.check) {
      writeFileSync(filePath, content);
    } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale: run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

generateApiTypes().catch(exitWithError);
