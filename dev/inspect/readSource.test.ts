import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { isTagged } from '../../mobile/src/domain/trips/photoDraft';
import { readSource } from './readSource';

const HEADER = 'taken_at_utc,lat,lon';
const directory = mkdtempSync(path.join(tmpdir(), 'wayprint-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readLines(...lines: string[]) {
  const filePath = path.join(directory, 'source.csv');
  writeFileSync(filePath, lines.join('\n'));
  return readSource(filePath);
}

it('reads the optional columns and ignores unknown ones', async () => {
  const assets = await readLines(
    `${HEADER},media_type,altitude_m,speed_mps,note`,
    '2026-05-10T08:00:00Z,66,90,video,11000,240,window',
  );
  expect(assets).toMatchObject([
    {
      isVideo: true,
      location: { lat: 66, lon: 90, altitudeMeters: 11_000, speedMetersPerSecond: 240 },
    },
  ]);
});

it.each([
  '2026-05-10T08:00:00Z',
  '2026-05-10 08:00:00',
  '2026-05-10T10:00:00+02:00',
  '2026-05-10 10:00:00+0200',
])('reads the time %s', async time => {
  expect(await readLines(HEADER, `${time},1,2`)).toMatchObject([
    { takenAt: Date.UTC(2026, 4, 10, 8) },
  ]);
});

it('reads an empty coordinate as missing and not as 0', async () => {
  const [asset] = await readLines(HEADER, '2026-05-10T08:00:00Z,48.8,');
  expect(isTagged(asset)).toBe(false);
});

it('names the line and the value of an ambiguous time', async () => {
  await expect(readLines(HEADER, '05/10/2026,1,2')).rejects.toThrow(
    /line 2: taken_at_utc .* got "05\/10\/2026"/,
  );
});

it('names a missing column', async () => {
  await expect(readLines('taken_at_utc,lat')).rejects.toThrow('"lon" column');
});
