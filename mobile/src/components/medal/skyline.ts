import { v5 as createUuidV5 } from 'uuid';

import type { FacePaletteName } from '../../theme/medalColors';
import { drawArch, drawCircle, drawRect, HORIZON_Y, repeatShape } from './pathShapes';

export interface Skyline {
  palette: FacePaletteName;
  sunPath: string;
  backPath: string;
  frontPath: string;
  windowPath: string;
}

const PALETTES: FacePaletteName[] = [
  'daylight',
  'sunset',
  'night',
  'rose',
  'twilight',
  'jade',
  'amber',
  'lagoon',
];
const BUILDING_WIDTH = 9;
const FRONT_XS = [6.5, 17, 27.5, 38, 48.5];
const BACK_XS = [1, 12, 22.5, 33, 43.5, 54];
/** The skyline rises toward the middle, where the round frame has the most room. */
const FRONT_MIN_HEIGHTS = [6, 10, 16, 9, 6];

/** Each draws a roof on the building whose top left corner is at `x`, `y`. */
const ROOFS: ((x: number, y: number) => string)[] = [
  (x, y) => `M${x} ${y}l4.5-5 4.5 5Z`,
  (x, y) => `M${x + 1.5} ${y}l3-11 3 11Z`,
  (x, y) => `M${x} ${y}l9-5v5Z`,
  (x, y) => drawArch(x + 0.5, y - 5, 8, 5) + drawRect(x + 4, y - 8, 1, 4),
  (x, y) => drawRect(x + 2, y - 3, 5, 3) + drawRect(x + 4, y - 9, 1, 6),
  (x, y) => repeatShape([x, x + 3.5, x + 7], left => drawRect(left, y - 2, 2, 2)),
  (x, y) => drawRect(x + 1.5, y - 2, 6, 2) + drawRect(x + 3, y - 4, 3, 2),
  (x, y) => drawRect(x + 1, y - 2, 3, 2),
];

/** The returned function gives the next of 32 numbers from 0 to 15 that depend only on `seed`. */
function createDigitSequence(seed: string): () => number {
  const hash = createUuidV5(seed, createUuidV5.URL).replace(/-/g, '');
  let index = 0;
  return () => parseInt(hash[index++], 16);
}

function drawWindows(x: number, top: number): string {
  let path = '';
  for (let y = top + 2.5; y < HORIZON_Y - 4; y += 4.5) {
    path += drawRect(x + 2.2, y, 1.5, 2.2) + drawRect(x + 5.3, y, 1.5, 2.2);
  }
  return path;
}

/** An imaginary skyline. A city gets the same one on every phone. */
export function createSkyline(cityKey: string): Skyline {
  const getNextDigit = createDigitSequence(cityKey);
  const palette = PALETTES[getNextDigit() % PALETTES.length];
  const sunPath = drawCircle(15 + getNextDigit() * 2.3, 16 + getNextDigit() / 3, 5.5);
  const backPath = repeatShape(BACK_XS, x => {
    const height = 11 + getNextDigit() * 0.8;
    return drawRect(x, HORIZON_Y - height, BUILDING_WIDTH, height);
  });
  let frontPath = '';
  let windowPath = '';
  FRONT_XS.forEach((x, index) => {
    const height = FRONT_MIN_HEIGHTS[index] + getNextDigit() * 0.75;
    const top = HORIZON_Y - height;
    const drawRoof = ROOFS[getNextDigit() % ROOFS.length];
    frontPath += drawRect(x, top, BUILDING_WIDTH, height) + drawRoof(x, top);
    windowPath += drawWindows(x, top);
  });
  return { palette, sunPath, backPath, frontPath, windowPath };
}
