import fc from 'fast-check';

import { containsRect, expandRect, intersectsRect } from '../map/plane';
import type { Frame } from '../print/printPage';
import { layOutPhotoGrid } from './photoGrid';

const AREA = { x: 28, y: 28, width: 363, height: 497 };
const TOLERANCE = 1e-6;
const ratioLists = fc.array(fc.double({ min: 0.2, max: 8, noNaN: true }), {
  minLength: 1,
  maxLength: 4,
});

function toRect({ x, y, width, height }: Frame) {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

describe('layOutPhotoGrid', () => {
  it('stacks two landscapes', () => {
    expect(layOutPhotoGrid([1.5, 1.5], AREA, 0.25)).toEqual([
      { x: 28, y: expect.closeTo(28), width: 363, height: expect.closeTo(245) },
      { x: 28, y: expect.closeTo(280), width: 363, height: expect.closeTo(245) },
    ]);
  });

  it('puts four portraits in two columns', () => {
    const frames = layOutPhotoGrid([0.75, 0.75, 0.75, 0.75], AREA, 0.25);

    expect(frames.map(frame => Math.round(frame.x))).toEqual([28, 213, 28, 213]);
  });

  it('keeps every frame inside the area', () => {
    const bounds = expandRect(toRect(AREA), TOLERANCE);
    fc.assert(
      fc.property(ratioLists, ratios =>
        layOutPhotoGrid(ratios, AREA, 0.25).every(frame => containsRect(bounds, toRect(frame))),
      ),
    );
  });

  it('never overlaps two frames', () => {
    fc.assert(
      fc.property(ratioLists, ratios => {
        const rects = layOutPhotoGrid(ratios, AREA, 0.25).map(toRect);
        return rects.every(rect =>
          rects.every(other => other === rect || !intersectsRect(rect, other)),
        );
      }),
    );
  });
});
