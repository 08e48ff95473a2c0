import { readFileSync } from 'node:fs';

import { createFakeDevice } from '../../../../dev/fakes/device';
import type { PhotoFileOptions } from '../../../../dev/fakes/photoFile';
import { createTestSource } from '../../../../dev/testing/printFixtures';
import { readMeanColor, readPdfInfo, readPdfText } from '../../../../e2e/support/pdf';
import { createPostcard, type Postcard } from '../../domain/postcard/postcard';
import { exportPostcard } from './exportPostcard';

const UPPER_COPY_REGION = { x: 300, y: 115, width: 150, height: 40 };
const CAPTION_REGION = { x: 116, y: 336, width: 108, height: 28 };
const LOWER_COPY_REGION = { ...UPPER_COPY_REGION, y: 470 };

async function exportPdf(overrides: Partial<Postcard>, photoOptions?: PhotoFileOptions) {
  const device = await createFakeDevice();
  const { uri, width, height } = await device.createPhoto(photoOptions);
  const [photo] = createTestSource([{ uri, width, height }]).photos;
  const { path } = await exportPostcard(device, { ...createPostcard(photo), ...overrides });
  return readFileSync(path);
}

/** Allows a difference of 5 in each channel, for JPEG compression. */
function matchColor(channels: readonly number[]) {
  const [red, green, blue] = channels.map(channel => expect.closeTo(channel, -1));
  return { red, green, blue };
}

describe('exportPostcard', () => {
  it.each([
    ['front', 1],
    ['back', 1],
    ['both', 2],
  ] as const)('writes the side %s on %i A4 pages', async (side, pageCount) => {
    expect(readPdfInfo(await exportPdf({ side }))).toMatchObject({
      pageCount,
      pageSize: '595.28 x 841.89 pts (A4)',
    });
  });

  it.each([
    ['normal', [60, 120, 200]],
    ['bw', [113, 113, 113]],
    ['sepia', [131, 115, 89]],
  ] as const)('prints both copies in the style %s', async (style, expectedColor) => {
    const pdf = await exportPdf({ style }, { colors: ['rgb(60, 120, 200)'] });

    expect(await readMeanColor(pdf, 1, UPPER_COPY_REGION)).toEqual(matchColor(expectedColor));
    expect(await readMeanColor(pdf, 1, LOWER_COPY_REGION)).toEqual(matchColor(expectedColor));
  });

  it('turns a portrait card clockwise on the sheet', async () => {
    const pdf = await exportPdf({}, { width: 300, height: 420, colors: ['red', 'blue'] });

    expect(await readMeanColor(pdf, 1, UPPER_COPY_REGION)).toEqual(matchColor([255, 0, 0]));
  });

  it('shows the photo between the strokes of a Chinese caption', async () => {
    const pdf = await exportPdf({ caption: '北京故宫' }, { colors: ['red'] });

    const { red, green } = await readMeanColor(pdf, 1, CAPTION_REGION);
    expect(green).toBeGreaterThan(40);
    expect(red - green).toBeGreaterThan(40);
  });

  it('prints the message on the back of both copies', async () => {
    const pdf = await exportPdf({ side: 'both', message: 'See you soon' });

    expect(readPdfText(pdf, 2).match(/See you soon/g)).toHaveLength(2);
  });

  it('names a photo that cannot be loaded', async () => {
    const [photo] = createTestSource([{}]).photos;

    await expect(exportPdf({ photo })).rejects.toThrow('Eiffel Tower, 10 May, 10:00');
  });

  it('rejects a caption above 200 characters', async () => {
    await expect(exportPdf({ caption: 'a'.repeat(201) })).rejects.toThrow('up to 200 characters');
  });
});
