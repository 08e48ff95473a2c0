import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readLandmarks } from './readLandmarks';

const HEADER = 'name,lat,lon,country_code,kind,radius_meters,wikipedia_title';
const VALID_ROW = 'Pantheon,41.8986,12.4769,IT,ancient,40,"Pantheon, Rome"';
const directory = mkdtempSync(path.join(tmpdir(), 'wayprint-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readRows(...rows: string[]) {
  writeFileSync(path.join(directory, 'europe.csv'), [HEADER, ...rows].join('\n'));
  return readLandmarks([{ code: 'IT', name: 'Italy', lat: 43, lon: 12 }], directory);
}

it('parses a row', () => {
  expect(readRows(VALID_ROW)).toMatchObject([
    { lat: 41.8986, radiusMeters: 40, wikipediaTitle: 'Pantheon, Rome' },
  ]);
});

it.each([
  ['lat', 'Arch,,12,IT,ancient,0,Arch'],
  ['lon', 'Arch,41,212,IT,ancient,0,Arch'],
  ['country_code', 'Arch,41,12,ZZ,ancient,0,Arch'],
  ['kind', 'Arch,41,12,IT,arch,0,Arch'],
  ['wikipedia_title', VALID_ROW],
])('names the file and the line of a bad %s', (column, row) => {
  expect(() => readRows(VALID_ROW, row)).toThrow(new RegExp(`europe.csv line 3: .*${column}`, 's'));
});
