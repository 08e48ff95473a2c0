import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { Canvas } from '../drawing/canvas';
import { FRAMINGS } from '../drawing/framings';
import { LIGHTS } from '../drawing/lights';
import { createRandom } from '../drawing/random';
import { drawSky } from '../drawing/sky';
import { getCaptureTime, type SampleItem } from '../sampleItems';
import { SCENES } from '../scenes/scenes';

const GRAIN_TILE_PIXELS = 200;
const GRAIN_ALPHA = 7;
const GRAIN_OVERLAY = createGrainOverlay();

export function renderImage(item: SampleItem, longEdgePixels: number, animationPhase = 0): Sharp {
  const captureTime = getCaptureTime(item);
  const canvas = new Canvas({
    light: LIGHTS[item.light],
    seed: captureTime.getTime() / 60_000,
    month: captureTime.getUTCMonth() + 1,
    animationPhase,
  });
  drawSky(canvas);
  SCENES[item.scene](canvas);
  const svg = canvas.toSvg(FRAMINGS[item.framing], longEdgePixels);
  return sharp(Buffer.from(svg)).composite([GRAIN_OVERLAY]);
}

function createGrainOverlay(): OverlayOptions {
  const random = createRandom(1);
  const pixels = Array.from({ length: GRAIN_TILE_PIXELS ** 2 }, () => {
    const brightness = random.getNumber(0, 256);
    return [brightness, brightness, brightness, GRAIN_ALPHA];
  });
  return {
    input: Buffer.from(pixels.flat()),
    raw: { width: GRAIN_TILE_PIXELS, height: GRAIN_TILE_PIXELS, channels: 4 },
    tile: true,
  };
}
