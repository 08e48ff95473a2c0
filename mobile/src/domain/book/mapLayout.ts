import { fonts } from '../../theme/fonts';
import { mapPalettes, printColors } from '../../theme/printColors';
import type { BaseMapData } from '../map/baseMapFormat';
import type { Label } from '../map/labelLayout';
import { labelStops } from '../map/labelStops';
import { layOutSketch, type SketchRoute } from '../map/sketchLayout';
import { projectToScreen } from '../map/viewport';
import { buildLandShapes } from '../print/landShapes';
import type { Frame, PageElement, Shape, TextElement } from '../print/printPage';
import { buildRouteShapes } from '../print/routeShapes';
import { buildCirclePath, buildRectanglePath } from '../print/shapes';
import type { PhotoStyle, Stop } from '../records';
import type { TripDetail } from '../trips/tripSummary';

/** The sketch sizes its symbols for a screen. Print is sharper, so smaller ones fit more labels. */
const UNIT_LENGTH = 0.7;
const ROUTE_WIDTH = 2.4 / UNIT_LENGTH;
const ALIGNMENTS = { start: 'left', middle: 'center', end: 'right' } as const;

function createLabel({ text, fontSize, textAnchor, rect }: Label, mapFrame: Frame): TextElement {
  return {
    kind: 'text',
    text,
    frame: {
      x: mapFrame.x + rect.left * UNIT_LENGTH,
      y: mapFrame.y + rect.top * UNIT_LENGTH,
      width: (rect.right - rect.left) * UNIT_LENGTH,
      height: (rect.bottom - rect.top) * UNIT_LENGTH,
    },
    fontFamily: fonts.semiBold,
    fontSize: fontSize * UNIT_LENGTH,
    align: ALIGNMENTS[textAnchor],
    color: printColors.text,
    haloColor: printColors.paper,
  };
}

function buildHighlightShapes(
  { viewport, dotRadius }: SketchRoute,
  stop: Stop,
  color: string,
): Shape[] {
  const center = projectToScreen(viewport, stop);
  return [
    { path: buildCirclePath(center, dotRadius * 3.6), color, opacity: 0.25 },
    { path: buildCirclePath(center, dotRadius * 1.6), color: printColors.paper },
    { path: buildCirclePath(center, dotRadius * 1.2), color },
  ];
}

interface MapOptions {
  frame: Frame;
  style: PhotoStyle;
  highlightedStopId: string | undefined;
}

export function layOutMap(
  { trip, stops }: TripDetail,
  baseMap: BaseMapData,
  { frame, style, highlightedStopId }: MapOptions,
): PageElement[] {
  const palette = mapPalettes[style];
  const size = { width: frame.width / UNIT_LENGTH, height: frame.height / UNIT_LENGTH };
  const sketch = layOutSketch(baseMap, {
    ...size,
    points: labelStops(stops),
    countryCodes: trip.countryCodes,
    showLabels: true,
  });
  const highlightedStop = stops.find(stop => stop.id === highlightedStopId);
  const shapes = [
    { path: buildRectanglePath({ ...size, x: 0, y: 0 }), color: palette.water },
    ...buildLandShapes(sketch, palette, 0.7),
    ...buildRouteShapes({ ...sketch, routeWidth: ROUTE_WIDTH }, palette.accent, printColors.paper),
    ...(highlightedStop ? buildHighlightShapes(sketch, highlightedStop, palette.accent) : []),
  ];
  return [
    { kind: 'drawing', frame, shapes, unitLength: UNIT_LENGTH },
    ...sketch.labels.map(label => createLabel(label, frame)),
  ];
}
