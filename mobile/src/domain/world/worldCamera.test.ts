import type { Coordinates } from '../geo/coordinates';
import { type Camera, getBounds } from '../map/camera';
import { projectCoordinates } from '../map/mercator';
import { containsPoint, getFrame } from '../map/plane';
import { createViewport, projectToScreen } from '../map/viewport';
import { getClusterCamera, getOverviewCamera } from './worldCamera';

const FRAME = {
  size: { width: 390, height: 844 },
  padding: { left: 0, top: 124, right: 0, bottom: 184 },
};
const REYKJAVIK = { lat: 64.14, lon: -21.93 };
const ROME = { lat: 41.89, lon: 12.49 };
const SYDNEY = { lat: -33.86, lon: 151.21 };
const APIA = { lat: -13.83, lon: -171.77 };

function getCameraForTrips(places: Coordinates[]) {
  return getOverviewCamera(
    places.map(place => getBounds([projectCoordinates(place)])),
    FRAME,
  );
}

function filterVisible(camera: Camera, places: Coordinates[]) {
  const viewport = createViewport(camera, FRAME.size);
  const frame = getFrame(FRAME.size, FRAME.padding);
  return places.filter(place => containsPoint(frame, projectToScreen(viewport, place)));
}

it('shows the newest trip with those that fit beside it', () => {
  const places = [REYKJAVIK, SYDNEY, ROME];

  expect(filterVisible(getCameraForTrips(places), places)).toEqual([REYKJAVIK, ROME]);
});

it('shows trips on both sides of the antimeridian', () => {
  const places = [SYDNEY, APIA];

  expect(filterVisible(getCameraForTrips(places), places)).toEqual(places);
});

it('zooms in on a cluster that is too wide to fit', () => {
  expect(getClusterCamera([REYKJAVIK, ROME], FRAME, 4).zoom).toBe(5);
});
