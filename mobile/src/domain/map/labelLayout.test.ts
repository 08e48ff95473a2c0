import { layOutLabel } from './labelLayout';
import type { Segment } from './plane';

const target = { left: 145, top: 145, right: 155, bottom: 155 };
const request = { text: 'Florence', fontSize: 12, target, canCrossLines: false };
const space = { frame: { left: 0, top: 0, right: 300, bottom: 300 }, obstacles: [], segments: [] };
const horizontalSegment: Segment = [
  { x: 0, y: 150 },
  { x: 300, y: 150 },
];
const verticalSegment: Segment = [
  { x: 150, y: 0 },
  { x: 150, y: 300 },
];

describe('layOutLabel', () => {
  it('prefers the right of its target', () => {
    expect(layOutLabel(request, space)?.rect.left).toBeGreaterThan(target.right);
  });

  it('avoids an obstacle', () => {
    const obstacles = [{ left: 156, top: 0, right: 300, bottom: 300 }];

    expect(layOutLabel(request, { ...space, obstacles })?.rect.right).toBeLessThan(target.left);
  });

  it('avoids a line', () => {
    const label = layOutLabel(request, { ...space, segments: [horizontalSegment] });

    expect(label?.rect.top).toBeGreaterThan(target.bottom);
  });

  it('shifts inward at the edge of the frame', () => {
    const frame = { ...space.frame, left: 140 };

    const label = layOutLabel(request, { ...space, frame, segments: [horizontalSegment] });

    expect(label?.rect.left).toBe(141);
  });

  it('returns null when lines cross every side', () => {
    const segments = [horizontalSegment, verticalSegment];

    expect(layOutLabel(request, { ...space, segments })).toBeNull();
  });

  it('lies on a line as a last resort if canCrossLines is set', () => {
    const segments = [horizontalSegment, verticalSegment];

    expect(layOutLabel({ ...request, canCrossLines: true }, { ...space, segments })?.text).toBe(
      'Florence',
    );
  });

  it('truncates a long name', () => {
    const text = 'Basilica of Santa Maria del Fiore';

    expect(layOutLabel({ ...request, text }, space)?.text).toBe('Basilica of Santa Maria d…');
  });
});
