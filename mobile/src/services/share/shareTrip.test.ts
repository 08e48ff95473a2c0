import sharp from 'sharp';

import { createTestSource } from '../../../../dev/testing/printFixtures';
import { EIFFEL_TOWER } from '../../../../dev/testing/testAssets';
import { createTestContext } from '../../../../dev/testing/testContext';
import { CancelledError } from '../errors';
import { shareTrip } from './shareTrip';

async function setUpShare(size = { width: 300, height: 200 }) {
  const context = await createTestContext();
  const { uri } = await context.device.createPhoto({ ...size, location: EIFFEL_TOWER });
  const share = { ...createTestSource([{ ...size, uri }]), distanceUnit: 'km' as const };
  return { context, share, shares: context.device.shareSheet.shares };
}

describe('shareTrip', () => {
  it('sends the photos at 2048 pixels or less, then the route card', async () => {
    const { context, share, shares } = await setUpShare({ width: 4096, height: 1024 });

    await shareTrip(context, share, {});

    expect(
      await Promise.all(shares[0].files.map(file => sharp(file.bytes).metadata())),
    ).toMatchObject([
      { format: 'jpeg', width: 2048, height: 512 },
      { format: 'jpeg', width: 1080, height: 1350 },
    ]);
  });

  it('removes EXIF', async () => {
    const { context, share, shares } = await setUpShare();

    await shareTrip(context, share, {});

    expect((await sharp(shares[0].files[0].bytes).metadata()).exif).toBeUndefined();
  });

  it('ends the message with the store link', async () => {
    const { context, share, shares } = await setUpShare();

    await shareTrip(context, share, {});

    expect(shares[0].message?.split('\n').at(-1)).toBe(context.config.storeUrl);
  });

  it('draws the configured store link into the last image', async () => {
    const { context, share, shares } = await setUpShare();
    const config = { ...context.config, storeUrl: 'https://example.com/other' };

    await shareTrip(context, share, {});
    await shareTrip({ ...context, config }, share, {});

    expect(Buffer.compare(shares[0].files[1].bytes, shares[1].files[1].bytes)).not.toBe(0);
  });

  it('refuses more than 30 photos', async () => {
    const { context, share } = await setUpShare();
    const photos = Array.from({ length: 31 }, () => share.photos[0]);

    await expect(shareTrip(context, { ...share, photos }, {})).rejects.toThrow('up to 30 photos');
  });

  it('names a photo that cannot be decoded', async () => {
    const { context, share } = await setUpShare();
    const photos = [{ ...share.photos[0], uri: 'asset://missing' }];

    await expect(shareTrip(context, { ...share, photos }, {})).rejects.toThrow(
      'Eiffel Tower, 10 May, 10:00',
    );
  });

  it('does not open the share sheet after a cancellation', async () => {
    const { context, share, shares } = await setUpShare();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(shareTrip(context, share, options)).rejects.toThrow(CancelledError);

    expect(shares).toEqual([]);
  });
});
