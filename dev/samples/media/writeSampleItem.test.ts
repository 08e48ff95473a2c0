import { mkdtemp, readFile, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readDirectoryAssets } from '../../library/readDirectoryAssets';
import type { SampleItem } from '../sampleItems';
import { writeSampleItem } from './writeSampleItem';

const PHOTO: SampleItem = {
  fileName: 'photo.jpg',
  scene: 'schiphol',
  date: '2025-11-14',
  time: '13:20',
  utcOffset: '-03:00',
  position: { lat: -22.9519, lon: -43.2105 },
  light: 'day',
  framing: 'wide',
  format: 'lowResolution',
};
const VIDEO: SampleItem = { ...PHOTO, fileName: 'video.mp4', format: 'video' };

let outputDirectory: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'wayprint-samples-'));
});

afterEach(() => rm(outputDirectory, { recursive: true }));

async function writeAndReadAsset(item: SampleItem) {
  await writeSampleItem(item, outputDirectory);
  // The reader falls back to the modification time, which would hide a missing capture time.
  await utimes(path.join(outputDirectory, item.fileName), 0, 0);
  const [asset] = await readDirectoryAssets(outputDirectory);
  return asset;
}

async function writeAndReadBytes(item: SampleItem) {
  await writeSampleItem(item, outputDirectory);
  return readFile(path.join(outputDirectory, item.fileName));
}

it.each([PHOTO, VIDEO])('embeds the capture time and position in $fileName', async item => {
  expect(await writeAndReadAsset(item)).toMatchObject({
    takenAt: Date.parse('2025-11-14T16:20Z'),
    location: { lat: expect.closeTo(-22.9519, 5), lon: expect.closeTo(-43.2105, 5) },
  });
});

it('leaves a photo without a position untagged', async () => {
  const asset = await writeAndReadAsset({ ...PHOTO, position: undefined });

  expect(asset.location).toBeNull();
});

it('writes the same bytes for the same item', async () => {
  const firstBytes = await writeAndReadBytes(PHOTO);
  const secondBytes = await writeAndReadBytes(PHOTO);

  expect(firstBytes.equals(secondBytes)).toBe(true);
});
