import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PackedTable } from '../../src/domain/places/packedTable';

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

/** Writes a data module for each chunk, and `name`.ts with the importers that `loadTable` takes. */
export function writeTable(name: string, table: PackedTable): void {
  table.forEach((chunk, index) =>
    writeDataModule(`${name}${index}`, chunk, { module: 'packedTable', type: 'TableChunk' }),
  );
  const importers = table.map((_, index) => `  () => import('./${name}${index}.json'),\n`);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.ts`),
    `export default [\n${importers.join('')}];\n`,
  );
}
