import type { Coordinates } from '../geo/coordinates';
import { type Label, layOutLabel } from './labelLayout';
import type { MapPlace } from './mapPlaces';
import {
  containsPoint,
  expandRect,
  getCenteredRect,
  intersectsRect,
  type Point,
  type Rect,
  type Segment,
  translateRect,
} from './plane';
import { projectToScreen, type Viewport } from './viewport';

export interface LabelTarget {
  id: string;
  coordinates: Coordinates;
  /** What the marker covers, relative to `coordinates`. The label goes beside the first shape. */
  shapes: Rect[];
  label?: string;
}

export interface MapLabel {
  id: string;
  kind: MapPlace['kind'] | 'marker';
  coordinates: Coordinates;
  /** The screen position of `coordinates`. */
  origin: Point;
  label: Label;
}

interface MapLabelOptions {
  viewport: Viewport;
  /** The part of the viewport that no other view covers. */
  frame: Rect;
  /** The parts of `frame` that buttons cover. */
  controls: readonly Rect[];
  markers: readonly LabelTarget[];
  /** The lines on screen, which labels avoid. */
  segments: readonly Segment[];
  /** From the most important to the least. */
  places: readonly MapPlace[];
}

export const PLACE_DOT_SIZE = 6;

const FONT_SIZES = { marker: 13, town: 11, landmark: 11 };
const PLACE_SPACING = 12;
/** One place label for this many square points keeps the route in the foreground. */
const AREA_PER_PLACE = 13_000;

/** Labels the markers, then the places that fit between them. No label overlaps or repeats another. */
export function layOutMapLabels(options: MapLabelOptions): MapLabel[] {
  const { viewport, frame, controls, markers, segments, places } = options;
  const labels: MapLabel[] = [];
  const names = new Set<string>();
  const markerShapes = markers.flatMap(({ coordinates, shapes }) =>
    shapes.map(shape => translateRect(shape, projectToScreen(viewport, coordinates))),
  );
  const obstacles = [...controls, ...markerShapes];
  const space = { frame, obstacles, segments };

  function addMarkerLabel(marker: LabelTarget, text: string): void {
    const { id, coordinates, shapes } = marker;
    const origin = projectToScreen(viewport, coordinates);
    const target = translateRect(shapes[0], origin);
    const request = { text, fontSize: FONT_SIZES.marker, target, canCrossLines: true };
    const label = layOutLabel(request, space);
    if (label) {
      names.add(text);
      labels.push({ id, kind: 'marker', coordinates, origin, label });
      obstacles.push(label.rect);
    }
  }

  function addPlaceLabel(place: MapPlace): void {
    const { kind, name } = place;
    const origin = projectToScreen(viewport, place);
    const target = getCenteredRect(origin, { width: PLACE_DOT_SIZE, height: PLACE_DOT_SIZE });
    const surroundings = expandRect(target, PLACE_SPACING / 2);
    if (
      !containsPoint(frame, origin) ||
      obstacles.some(rect => intersectsRect(rect, surroundings))
    ) {
      return;
    }
    const request = { text: name, fontSize: FONT_SIZES[kind], target, canCrossLines: false };
    const label = layOutLabel(request, space);
    if (label) {
      names.add(name);
      labels.push({ id: name, kind, coordinates: place, origin, label });
      obstacles.push(surroundings, expandRect(label.rect, PLACE_SPACING));
    }
  }

  for (const marker of markers) {
    if (marker.label && !names.has(marker.label)) {
      addMarkerLabel(marker, marker.label);
    }
  }
  const frameArea = (frame.right - frame.left) * (frame.bottom - frame.top);
  const maxLabelCount = labels.length + frameArea / AREA_PER_PLACE - markers.length / 2;
  for (const place of places) {
    const isNamed = names.has(place.name) || markers.some(({ label }) => label === place.name);
    if (labels.length < maxLabelCount && !isNamed) {
      addPlaceLabel(place);
    }
  }
  return labels;
}
