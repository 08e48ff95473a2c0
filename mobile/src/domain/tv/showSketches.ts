import { splitAtFlights } from '../blog/splitAtFlights';
import type { Size } from '../map/plane';
import type { SketchRoute } from '../map/sketchLayout';
import { projectToScreen } from '../map/viewport';
import type { Checkpoint } from '../mapInBatches';
import { layOutRoute } from '../print/routeMap';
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

export async function planSketches(
  stops: Stop[],
  countryCodes: string[],
  checkpoint: Checkpoint,
): Promise<ShowSketches> {
  async function createSketch(
    fileName: string,
    sketchStops: Stop[],
    size: Size,
  ): Promise<ShowSketch> {
    const route = await layOutRoute(sketchStops, { ...size, showLabels: true }, checkpoint);
    return { fileName, route, countryCodes };
  }

  const segments = splitAtFlights(stops).filter(
    ({ length }) => length > 1 && length < stops.length,
  );
  const segmentsByStopId = new Map<string, ShowSketch>();
  for (const [index, segment] of segments.entries()) {
    const sketch = await createSketch(`route-${index}.png`, segment, CORNER_SKETCH_SIZE);
    segment.forEach(stop => segmentsByStopId.set(stop.id, sketch));
  }
  return {
    wholeRoute: await createSketch('route.png', stops, CORNER_SKETCH_SIZE),
    closingRoute: await createSketch('route-closing.png', stops, CLOSING_SKETCH_SIZE),
    segmentsByStopId,
  };
}

export function locateMarker(sketch: ShowSketch, stop: Stop): Slide['marker'] {
  const { viewport } = sketch.route;
  const { x, y } = projectToScreen(viewport, stop);
  return { x: x / viewport.width, y: y / viewport.height };
}
