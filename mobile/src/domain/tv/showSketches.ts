import { splitAtFlights } from '../blog/splitAtFlights';
import { labelStops } from '../map/labelStops';
import type { Size } from '../map/plane';
import { layOutSketchRoute, type SketchRoute } from '../map/sketchLayout';
import { projectToScreen } from '../map/viewport';
import type { Stop } from '../records';
import type { Slide } from './showFormat';

/** A sketch is laid out small and shown enlarged, so that its labels read from across a room. */
const CORNER_SKETCH_SIZE = { width: 196, height: 133 };
const CLOSING_SKETCH_SIZE = { width: 364, height: 247 };

export interface ShowSketch {
  fileName: string;
  route: SketchRoute;
  countryCodes: string[];
}

export interface ShowSketches {
  wholeRoute: ShowSketch;
  /** The whole route in more detail. */
  closingRoute: ShowSketch;
  /** The stops between the flights around each stop, where the trip has flights. */
  segmentsByStopId: Map<string, ShowSketch>;
}

export function planSketches(stops: Stop[], countryCodes: string[]): ShowSketches {
  function createSketch(fileName: string, sketchStops: Stop[], size: Size): ShowSketch {
    const points = labelStops(sketchStops);
    const route = layOutSketchRoute({ ...size, points, showLabels: true });
    return { fileName, route, countryCodes };
  }

  const entries = splitAtFlights(stops)
    .filter(segment => segment.length > 1 && segment.length < stops.length)
    .flatMap((segment, index) => {
      const sketch = createSketch(`route-${index}.png`, segment, CORNER_SKETCH_SIZE);
      return segment.map(stop => [stop.id, sketch] as const);
    });
  return {
    wholeRoute: createSketch('route.png', stops, CORNER_SKETCH_SIZE),
    closingRoute: createSketch('route-closing.png', stops, CLOSING_SKETCH_SIZE),
    segmentsByStopId: new Map(entries),
  };
}

export function locateMarker(sketch: ShowSketch, stop: Stop): Slide['marker'] {
  const { viewport } = sketch.route;
  const { x, y } = projectToScreen(viewport, stop);
  return { x: x / viewport.width, y: y / viewport.height };
}
