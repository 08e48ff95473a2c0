import { uniq } from 'es-toolkit';

import { lightColors } from '../../theme/colors';
import { fonts } from '../../theme/fonts';
import { printColors } from '../../theme/printColors';
import type { BaseMapData } from '../map/baseMapFormat';
import type { Label } from '../map/labelLayout';
import { getRectSize } from '../map/plane';
import { layOutSketch, type SketchPoint, type SketchRoute } from '../map/sketchLayout';
import { projectToScreen } from '../map/viewport';
import type { Frame, PageElement, Shape, TextElement } from '../print/printPage';
import { buildRouteShapes } from '../print/routeShapes';
import { buildCirclePath, buildRectanglePath } from '../print/shapes';
import type { Stop } from '../records';
import type { TripDetail } from '../trips/tripSummary';

const ALIGNMENTS = { start: 'left', middle: 'center', end: 'right' } as const;

/** Stops take the name of their city, unless that would give all of them the same one. */
function labelStops(stops: Stop[]): SketchPoint[] {
  const names = stops.map(stop => (stop.isInCity && stop.city ? stop.city : stop.name));
  const isSingleCity = uniq(names).length === 1;
  return stops.map(({ lat, lon, name, inTransit }, index) =>
    inTransit ? { lat, lon } : { lat, lon, label: isSingleCity ? name : names[index] },
  );
}

function createLabel({ text, fontSize, textAnchor, rect }: Label, mapFrame: Frame): TextElement {
  return {
    kind: 'text',
    text,
    frame: { x: mapFrame.x + rect.left, y: mapFrame.y + rect.top, ...getRectSize(rect) },
    fontFamily: fonts.semiBold,
    // The sketch sizes labels for a screen, and print is sharper.
    fontSize: fontSize * 0.9,
    align: ALIGNMENTS[textAnchor],
    color: printColors.text,
    haloColor: printColors.paper,
  };
}

function buildHighlightShapes({ viewport, dotRadius }: SketchRoute, stop: Stop): Shape[] {
  const center = projectToScreen(viewport, stop);
  return [
    { path: buildCirclePath(center, dotRadius * 3.6), color: printColors.accent, opacity: 0.25 },
    { path: buildCirclePath(center, dotRadius * 1.6), color: printColors.paper },
    { path: buildCirclePath(center, dotRadius * 1.2), color: printColors.accent },
  ];
}

export function layOutMap(
  { trip, stops }: TripDetail,
  baseMap: BaseMapData,
  frame: Frame,
  highlightedStopId?: string,
): PageElement[] {
  const sketch = layOutSketch(baseMap, {
    ...frame,
    points: labelStops(stops),
    countryCodes: trip.countryCodes,
    showLabels: true,
  });
  const highlightedStop = stops.find(stop => stop.id === highlightedStopId);
  const shapes = [
    { path: buildRectanglePath({ ...frame, x: 0, y: 0 }), color: lightColors.water },
    { path: sketch.landPath, color: lightColors.land },
    { path: sketch.visitedLandPath, color: lightColors.visitedLand },
    { path: sketch.borderPath + sketch.gridPath, color: lightColors.coastline, strokeWidth: 0.5 },
    ...buildRouteShapes(sketch, printColors.accent, printColors.paper),
    ...(highlightedStop ? buildHighlightShapes(sketch, highlightedStop) : []),
  ];
  return [
    { kind: 'drawing', frame, shapes },
    ...sketch.labels.map(label => createLabel(label, frame)),
  ];
}
