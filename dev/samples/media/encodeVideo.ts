import { createRequire } from 'node:module';
import path from 'node:path';

import type * as H264 from 'h264-mp4-encoder';

import { getCaptureTime, type SampleItem } from '../sampleItems';
import { addMp4Metadata } from './mp4Metadata';
import { renderImage } from './renderImage';

const WIDTH_PIXELS = 720;
const HEIGHT_PIXELS = 480;
const COVER_WIDTH_PIXELS = 1440;
const FRAMES_PER_SECOND = 12;
const DURATION_SECONDS = 3;

export async function encodeVideo(item: SampleItem): Promise<Buffer> {
  return addMp4Metadata(await encodeFrames(item), {
    captureTime: getCaptureTime(item),
    position: item.position,
    coverJpeg: await renderImage(item, COVER_WIDTH_PIXELS).jpeg().toBuffer(),
  });
}

async function encodeFrames(item: SampleItem): Promise<Buffer> {
  // Animations loop once per second, so each frame is rendered once and encoded repeatedly.
  const frames = await Promise.all(
    Array.from({ length: FRAMES_PER_SECOND }, (_, index) =>
      renderImage(item, WIDTH_PIXELS, index / FRAMES_PER_SECOND)
        .raw()
        .toBuffer(),
    ),
  );
  const encoder = await createEncoder();
  encoder.width = WIDTH_PIXELS;
  encoder.height = HEIGHT_PIXELS;
  encoder.frameRate = FRAMES_PER_SECOND;
  encoder.quantizationParameter = 24;
  encoder.speed = 10;
  encoder.initialize();
  for (let second = 0; second < DURATION_SECONDS; second++) {
    for (const frame of frames) encoder.addFrameRgba(frame);
  }
  encoder.finalize();
  const mp4 = Buffer.from(encoder.FS.readFile(encoder.outputFilename));
  encoder.delete();
  return mp4;
}

/** No `import` form of this CommonJS bundle works both under tsx and in a native ES module. */
function createEncoder(): Promise<H264.H264MP4Encoder> {
  const requireModule = createRequire(path.resolve('package.json'));
  return (requireModule('h264-mp4-encoder') as typeof H264).createH264MP4Encoder();
}
