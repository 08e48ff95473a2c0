import sharp, { type Sharp } from 'sharp';

import { Canvas } from '../drawing/canvas';
import { FRAMINGS } from '../drawing/framings';
import { LIGHTS } from '../drawing/lights';
import { drawSky } from '../drawing/sky';
import { getCaptureTime, type SampleItem } from '../sampleItems';
import { drawLandscape } from '../scenes/scenes';

export function renderImage(item: SampleItem, longEdgePixels: number, animationPhase = 0): Sharp {
  const captureTime = getCaptureTime(item);
  const canvas = new Canvas({
    light: LIGHTS[item.light],
    seed: captureTime.getTime() / 60_000,
    month: captureTime.getUTCMonth() + 1,
    animationPhase,
  });
  drawSky(canvas);
  drawLandscape(canvas);
  return sharp(Buffer.from(canvas.toSvg(FRAMINGS[item.framing], longEdgePixels)));
}
