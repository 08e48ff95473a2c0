import fc from 'fast-check';

import { LAKEBA, LONDON, SUVA, VENICE } from '../../../../dev/testing/testMapPlaces';
import { fitCamera } from './camera';
import { containsPoint, expandRect, getFrame } from './plane';
import { createViewport, projectToScreen } from './viewport';

const size = { width: 390, height: 844 };
const padding = { left: 20, top: 100, right: 20, bottom: 444 };
const options = { size, padding, maxZoom: 14 };

describe('fitCamera', () => {
  it('shows any set of points inside the padding', () => {
    const coordinates = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    // With unequal top and bottom padding, a point near a pole needs a center beyond the map.
    const evenPadding = { ...padding, bottom: padding.top };
    const frame = expandRect(getFrame(size, evenPadding), 0.01);

    fc.assert(
      fc.property(fc.array(coordinates, { minLength: 1 }), points => {
        const camera = fitCamera(points, { ...options, padding: evenPadding });
        const viewport = createViewport(camera, size);

        const hiddenPoints = points.filter(
          point => !containsPoint(frame, projectToScreen(viewport, point)),
        );
        expect(hiddenPoints).toEqual([]);
      }),
    );
  });

  it('centers one point in the padded frame', () => {
    const viewport = createViewport(fitCamera([VENICE], options), size);

    expect(projectToScreen(viewport, VENICE)).toEqual({
      x: expect.closeTo(195),
      y: expect.closeTo(250),
    });
  });

  it('uses maxZoom for one point', () => {
    expect(fitCamera([VENICE], options).zoom).toBe(14);
  });

  it('takes the short way across the antimeridian', () => {
    expect(fitCamera([SUVA, LAKEBA], options).center.lon).toBeCloseTo(179.82);
  });

  it('shows the world when there are no points', () => {
    expect(fitCamera([], options).zoom).toBeLessThan(0);
  });

  it('returns a finite zoom when the padding covers the whole frame', () => {
    const camera = fitCamera([LONDON, VENICE], { ...options, size: { width: 390, height: 300 } });

    expect(Number.isFinite(camera.zoom)).toBe(true);
  });
});
