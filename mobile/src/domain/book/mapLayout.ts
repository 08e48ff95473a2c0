import { fonts } from '../../theme/fonts';
import { mapPalettes, printColors } from '../../theme/printColors';
import type { Label } from '../map/labelLayout';
import type { Size } from '../map/plane';
import type { SketchLand } from '../map/sketchLand';
import type { SketchRoute } from '../map/sketchLayout';
import { projectToScreen } from '../map/viewport';
import type { Checkpoint } from '../mapInBatches';
import { buildLandShapes } from '../print/landShapes';
import type { Frame, PageElement, Shape, TextElement } from '../print/printPage';
import { layOutLand, layOutRoute } from '../print/routeMap';
import { buildRouteShapes } from '../print/routeShapes';
import { buildCirclePath, buildRectanglePath } from '../print/shapes';
import type { PhotoStyle, Stop } from '../records';
import type { TripDetail } from '../trips/tripSummary';

/** The sketch sizes its symbols for a screen. Print is sharper, so smaller ones fit more labels. */
const POINTS_PER_UNIT = 0.7;
/** The route's margin is cropped under a long caption, and the land also fills a cover. */
const ROUTE_SIZE = { width: 362 / POINTS_PER_UNIT, height: 470 / POINTS_PER_UNIT };
const LAND_MARGIN = 40 / POINTS_PER_UNIT;
const ROUTE_WIDTH = 2.4 / POINTS_PER_UNIT;
const BORDER_WIDTH = 1;
const ALIGNMENTS = { start: 'left', middle: 'center', end: 'right' } as const;

/** Is laid out once for a book. Each map page shows as much of it as its frame holds. */
export interface BookMap {
  route: SketchRoute;
  land: SketchLand;
}

interface MapOptions {
  frame: Frame;
  style: PhotoStyle;
  highlightedStop: Stop | undefined;
}

export async function createBookMap(
  { trip, stops }: TripDetail,
  checkpoint: Checkpoint,
): Promise<BookMap> {
  const { countryCodes } = trip;
  const route = await layOutRoute(stops, { ...ROUTE_SIZE, showLabels: true }, checkpoint);
  const land = await layOutLand(route, { countryCodes, margin: LAND_MARGIN }, checkpoint);
  return { route: { ...route, routeWidth: ROUTE_WIDTH }, land };
}

/** Centers the route in a frame of `frameSize`. */
function getRouteViewBox(frameSize: Size): Frame {
  const width = frameSize.width / POINTS_PER_UNIT;
  const height = frameSize.height / POINTS_PER_UNIT;
  return { x: (ROUTE_SIZE.width - width) / 2, y: (ROUTE_SIZE.height - height) / 2, width, height };
}

function createLabel({ text, fontSize, textAnchor, rect }: Label, mapFrame: Frame): TextElement {
  const viewBox = getRouteViewBox(mapFrame);
  return {
    kind: 'text',
    text,
    frame: {
      x: mapFrame.x + (rect.left - viewBox.x) * POINTS_PER_UNIT,
      y: mapFrame.y + (rect.top - viewBox.y) * POINTS_PER_UNIT,
      width: (rect.right - rect.left) * POINTS_PER_UNIT,
      height: (rect.bottom - rect.top) * POINTS_PER_UNIT,
    },
    fontFamily: fonts.semiBold,
    fontSize: fontSize * POINTS_PER_UNIT,
    align: ALIGNMENTS[textAnchor],
    color: printColors.text,
    haloColor: printColors.paper,
  };
}

/** The projection ends within Antarctica, and a world map on an upright page shows that edge. */
function buildPolarCapPath({ viewport }: SketchRoute, landViewBox: Frame): string {
  const worldBottom = (1 - viewport.bounds.top) * viewport.worldSize + LAND_MARGIN;
  return buildRectanglePath({ ...landViewBox, y: worldBottom - BORDER_WIDTH });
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

export function layOutMap(
  { route, land }: BookMap,
  { frame, style, highlightedStop }: MapOptions,
): PageElement[] {
  const palette = mapPalettes[style];
  const routeViewBox = getRouteViewBox(frame);
  const landViewBox = {
    ...routeViewBox,
    x: routeViewBox.x + LAND_MARGIN,
    y: routeViewBox.y + LAND_MARGIN,
  };
  const landShapes = [
    { path: buildRectanglePath(landViewBox), color: palette.water },
    ...buildLandShapes(land, palette, BORDER_WIDTH),
    { path: buildPolarCapPath(route, landViewBox), color: palette.land },
  ];
  const routeShapes = [
    ...buildRouteShapes(route, palette.accent, printColors.paper),
    ...(highlightedStop ? buildHighlightShapes(route, highlightedStop, palette.accent) : []),
  ];
  return [
    { kind: 'drawing', frame, shapes: landShapes, viewBox: landViewBox },
    { kind: 'drawing', frame, shapes: routeShapes, viewBox: routeViewBox },
    ...route.labels.map(label => createLabel(label, frame)),
  ];
}
