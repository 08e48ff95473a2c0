import { splitAtFlights } from '../blog/splitAtFlights';
import { labelStops } from '../map/labelStops';
import { layOutSketchRoute, type SketchRoute } from '../map/sketchLayout';
import { projectToScreen } from '../map/viewport';
import type { Stop } from '../records';
import type { Slide } from './showFormat';

/** The sketch is laid out small and shown enlarged, so that its labels read from across a room. */
export const SKETCH_SIZE = { width: 196, height: 133 };

export interface ShowSketch {
  fileName: string;
  route: SketchRoute;
  countryCodes: string[];
}

export interface ShowSketches {
  wholeRoute: ShowSketch;
  /** The stops between the flights around each stop, where the trip has flights. */
  segmentsByStopId: Map<string, ShowSketch>;
}

export function planSketches(stops: Stop[], countryCodes: string[]): ShowSketches {
  function createSketch(fileName: string, sketchStops: Stop[]): ShowSketch {
    const points = labelStops(sketchStops);
    const route = layOutSketchRoute({ ...SKETCH_SIZE, points, showLabels: true });
    return { fileName, route, countryCodes };
  }

  const entries = splitAtFlights(stops)
    .filter(segment => segment.length > 1 && segment.length < stops.length)
    .flatMap((segment, index) => {
      const sketch = createSketch(`route-${index}.png`, segment);
      return segment.map(stop => [stop.id, sketch] as const);
    });
  return { wholeRoute: createSketch('route.png', stops), segmentsByStopId: new Map(entries) };
}

export function locateMarker(sketch: ShowSketch, stop: Stop): Slide['marker'] {
  const { x, y } = projectToScreen(sketch.route.viewport, stop);
  return { x: x / SKETCH_SIZE.width, y: y / SKETCH_SIZE.height };
}
