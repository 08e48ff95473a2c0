import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const FLAG_DIRECTORY = path.dirname(require.resolve('circle-flags/flags/it.svg'));
const OUTPUT_PATH = path.join(__dirname, '../src/generated/flags.json');

/**
 * Removes the circular mask, which leaves a square flag that `Flag` rounds. On a phone a mask
 * costs an offscreen bitmap, and in a browser its id collides with that of every other flag.
 */
function readSquareFlag(fileName: string): string {
  const svg = readFileSync(path.join(FLAG_DIRECTORY, fileName), 'utf8');
  const shapes = /<g mask="url\(#a\)">(.*)<\/g><\/svg>/s.exec(svg)?.[1];
  if (!shapes) {
    throw new Error(`${fileName} must hold one masked group`);
  }
  return `<svg viewBox="0 0 512 512">${shapes}</svg>`;
}

const entries = readdirSync(FLAG_DIRECTORY)
  .filter(fileName => /^[a-z]{2}\.svg$/.test(fileName))
  .map(fileName => [fileName.slice(0, 2).toUpperCase(), readSquareFlag(fileName)]);

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries)));
