import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { compileViewer } from './viewer/compileViewer';

const OUTPUT_PATH = path.join(__dirname, '../src/generated/viewer.json');

void compileViewer().then(files => {
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, JSON.stringify(files));
});
