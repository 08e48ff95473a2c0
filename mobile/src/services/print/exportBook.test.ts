import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/device';
import { createTestPage, createTestSource } from '../../../../dev/testing/printFixtures';
import {
  listPdfImages,
  readMeanColor,
  readPdfInfo,
  readPdfText,
} from '../../../../e2e/support/pdf';
import { CancelledError } from '../errors';
import { type BookExportRequest, exportBook } from './exportBook';

const CAPTION_REGION = { x: 28, y: 552, width: 40, height: 16 };
const RIGHT_ALIGNED_CAPTION_REGION = { ...CAPTION_REGION, x: 350 };
const BACK_TITLE_LEFT_REGION = { x: 160, y: 513, width: 40, height: 9 };
const UNAVAILABLE_ID = 'unavailable';
const cover = createTestPage('one', ['0']);

let device: FakeDevice;
let request: BookExportRequest;

beforeEach(async () => {
  device = await createFakeDevice();
  const { uri, width, height } = await device.createPhoto();
  request = {
    source: createTestSource([{ uri, width, height }, { id: UNAVAILABLE_ID }]),
    pages: [cover, createTestPage('map', [], 'Paris to Rome')],
    distanceUnit: 'km',
    isForPrintShop: false,
  };
});

async function exportPdf(overrides: Partial<BookExportRequest> = {}) {
  return readFileSync((await exportBook(device, { ...request, ...overrides })).path);
}

function listPdfFiles() {
  const paths = readdirSync(device.fileSystem.cacheDirectory, { recursive: true });
  return paths.filter(path => String(path).endsWith('.pdf'));
}

describe('exportBook', () => {
  it('writes one A5 page for each page', async () => {
    expect(readPdfInfo(await exportPdf())).toMatchObject({
      pageCount: 2,
      pageSize: '419.53 x 595.28 pts',
    });
  });

  it('embeds a large photo at 300 dpi for its frame', async () => {
    const { uri, width, height } = await device.createPhoto({ width: 3000, height: 2200 });

    const pdf = await exportPdf({ source: createTestSource([{ uri, width, height }]) });

    expect(listPdfImages(pdf)).toMatchObject([{ width: 1748, pixelsPerInch: { x: 300, y: 300 } }]);
  });

  it('embeds no EXIF data', async () => {
    expect((await exportPdf()).includes('Test camera')).toBe(false);
  });

  it('writes a caption that the font covers as text', async () => {
    const pdf = await exportPdf({ pages: [cover, createTestPage('one', ['0'], 'čžšćđ őű Łódź')] });

    expect(readPdfText(pdf, 2)).toContain('čžšćđ őű Łódź');
  });

  it.each([
    ['北京故宫', CAPTION_REGION],
    ['東京タワー', CAPTION_REGION],
    ['🏔️ 🇨🇭 👨‍👩‍👧', CAPTION_REGION],
    ['رحلة إلى القاهرة', RIGHT_ALIGNED_CAPTION_REGION],
  ])('draws the caption %s as a visible image', async (caption, region) => {
    const pdf = await exportPdf({ pages: [cover, createTestPage('map', [], caption)] });

    expect(listPdfImages(pdf)[1]).toMatchObject({ pageNumber: 2, pixelsPerInch: { x: 300 } });
    expect((await readMeanColor(pdf, 2, region)).blue).toBeLessThan(240);
  });

  it('names the file after the trip, without path characters', async () => {
    const trip = { ...request.source.trip, title: '../Łódź: 2026/27?' };

    const { path } = await exportBook(device, { ...request, source: { ...request.source, trip } });

    expect(basename(path)).toBe('Łódź 2026 27.pdf');
  });

  it('starts to write each page before it decodes the next photo', async () => {
    const appendBytes = jest.spyOn(device.fileSystem, 'appendBytes');
    const decodeImage = jest.spyOn(device.graphics, 'decodeImage');

    await exportPdf({ pages: [cover, cover] });

    expect(Buffer.from(appendBytes.mock.calls[0][1]).includes('/DCTDecode')).toBe(true);
    expect(appendBytes.mock.invocationCallOrder[0]).toBeLessThan(
      decodeImage.mock.invocationCallOrder[1],
    );
  });

  it('keeps the screen on until it ends', async () => {
    const wakeLockStates: boolean[] = [];

    await exportBook(device, request, {
      onProgress: () => wakeLockStates.push(device.wakeLock.isHeld()),
    });

    expect([...wakeLockStates, device.wakeLock.isHeld()]).toEqual([true, true, false]);
  });

  it('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();

    const result = exportBook(device, request, {
      signal: controller.signal,
      onProgress: progress => progress.completedPageCount === 1 && controller.abort(),
    });

    await expect(result).rejects.toBeInstanceOf(CancelledError);
    expect(listPdfFiles()).toEqual([]);
  });

  it('rejects when only the last write fails', async () => {
    jest.spyOn(device.fileSystem, 'appendBytes').mockImplementation(async (_path, bytes) => {
      if (Buffer.from(bytes).includes('%%EOF')) {
        throw new Error('ENOSPC');
      }
    });

    await expect(exportPdf()).rejects.toMatchObject({ code: 'storage_failed' });
  });

  it('leaves no file when the disk fills up', async () => {
    const { appendBytes } = device.fileSystem;
    jest
      .spyOn(device.fileSystem, 'appendBytes')
      .mockImplementationOnce(appendBytes)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(exportPdf()).rejects.toMatchObject({ code: 'storage_failed' });
    expect(listPdfFiles()).toEqual([]);
  });
});

describe('exportBook for a print shop', () => {
  it('adds 3 mm of bleed around an A5 trim box', async () => {
    expect(readPdfInfo(await exportPdf({ isForPrintShop: true }))).toMatchObject({
      pageSize: '436.538 x 612.288 pts',
      trimBox: [8.5, 8.5, 428.03, 603.78],
    });
  });

  it('centres the title on the back cover', async () => {
    const pdf = await exportPdf({ isForPrintShop: true });

    expect((await readMeanColor(pdf, 4, BACK_TITLE_LEFT_REGION)).red).toBeLessThan(220);
  });

  it('pads to four pages with notes and a back cover', async () => {
    const pdf = await exportPdf({ isForPrintShop: true });

    expect(readPdfInfo(pdf).pageCount).toBe(4);
    expect(readPdfText(pdf, 3)).toContain('notes');
    expect(readPdfText(pdf, 4)).toContain('Paris and Rome');
  });
});

describe('exportBook with a photo that cannot be loaded', () => {
  const unavailablePage = createTestPage('one', [UNAVAILABLE_ID]);

  it('names the photo once', async () => {
    const pages = [cover, unavailablePage, unavailablePage];

    const { skippedPhotoNames } = await exportBook(device, { ...request, pages });

    expect(skippedPhotoNames).toEqual(['Eiffel Tower, 10 May, 10:01']);
  });

  it('omits a page that has no other photo', async () => {
    expect(readPdfInfo(await exportPdf({ pages: [cover, unavailablePage] })).pageCount).toBe(1);
  });

  it('puts another photo of the book on the cover', async () => {
    const pdf = await exportPdf({ pages: [unavailablePage, createTestPage('one', ['0'])] });

    expect(listPdfImages(pdf).map(image => image.pageNumber)).toEqual([1, 2]);
  });

  it('keeps the next page when a photo fails only on its second use', async () => {
    const { uri, width, height } = request.source.photos[0];
    const source = createTestSource([
      { uri, width, height },
      { uri, width, height },
    ]);
    const repeatedPage = createTestPage('one', ['1']);
    const { decodeImage } = device.graphics;
    jest
      .spyOn(device.graphics, 'decodeImage')
      .mockImplementationOnce(decodeImage)
      .mockImplementationOnce(decodeImage)
      .mockRejectedValueOnce(new Error('offline'));
    const pages = [cover, repeatedPage, repeatedPage, createTestPage('map', [], 'The last page')];

    expect(readPdfText(await exportPdf({ source, pages }), 3)).toContain('The last page');
  });

  it('rejects when no photo loads', async () => {
    const result = exportPdf({ source: createTestSource([{}, {}]) });

    await expect(result).rejects.toMatchObject({ code: 'photos_unavailable' });
  });
});
