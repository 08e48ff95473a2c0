import { COLOSSEUM, PANTHEON, VENICE } from '../../../../dev/testing/testMapPlaces';
import { getSeparationZoom, groupMarkers, groupStopMarkers } from './markerGroups';

const options = { zoom: 5, minDistance: 60 };
const spiralStops = Array.from({ length: 5000 }, (_, index) => ({
  lat: 45 + (index / 500) * Math.sin(index),
  lon: 10 + (index / 500) * Math.cos(index),
}));

describe('groupStopMarkers', () => {
  it('anchors a group at a visited stop rather than at an earlier one in transit', () => {
    const stop = { name: '', city: null, isInCity: false, photoUri: null };
    const flight = { ...stop, ...PANTHEON, id: 'flight', number: 1, inTransit: true };
    const destination = { ...stop, ...COLOSSEUM, id: 'destination', number: 2 };

    expect(groupStopMarkers([flight, destination], options)).toEqual([
      { anchor: destination, items: [flight, destination] },
    ]);
  });
});

describe('groupMarkers', () => {
  it('merges markers that would overlap', () => {
    expect(groupMarkers([COLOSSEUM, VENICE, PANTHEON], options)).toEqual([
      { anchor: COLOSSEUM, items: [COLOSSEUM, PANTHEON] },
      { anchor: VENICE, items: [VENICE] },
    ]);
  });

  it('separates the same markers at a higher zoom', () => {
    expect(groupMarkers([COLOSSEUM, PANTHEON], { ...options, zoom: 13 })).toHaveLength(2);
  });

  it('merges across the antimeridian', () => {
    const stops = [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.99 },
    ];

    expect(groupMarkers(stops, options)).toHaveLength(1);
  });

  it('anchors a group at the pinned item', () => {
    expect(groupMarkers([COLOSSEUM, PANTHEON], { ...options, pinnedItem: PANTHEON })).toEqual([
      { anchor: PANTHEON, items: [COLOSSEUM, PANTHEON] },
    ]);
  });

  it('puts each of 5,000 stops in exactly one group', () => {
    const items = groupMarkers(spiralStops, options).flatMap(group => group.items);

    expect([items.length, new Set(items).size]).toEqual([5000, 5000]);
  });

  it('leaves no overlapping markers among 5,000 stops', () => {
    const anchors = groupMarkers(spiralStops, options).map(group => group.anchor);

    const separationZooms = anchors.flatMap((anchor, index) =>
      anchors.slice(index + 1).map(other => getSeparationZoom(anchor, other, options.minDistance)),
    );
    expect(Math.max(...separationZooms)).toBeLessThanOrEqual(options.zoom);
  });
});
