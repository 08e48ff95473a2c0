import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/generated');

/** An exported type of a module in domain/places. */
interface TypeReference {
  module: string;
  type: string;
}

/** Writes `name`.json with a declaration file, so that tsc does not parse megabytes of data. */
export function writeDataModule(
  name: string,
  data: unknown,
  { module, type }: TypeReference,
): void {
  const declaration = `declare const data: import('../domain/places/${module}').${type};`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), JSON.stringify(data));
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.d.json.ts`),
    `${declaration}\nexport default data;\n`,
  );
}
