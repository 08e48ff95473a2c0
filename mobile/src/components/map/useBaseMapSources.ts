import { useDeferredValue, useMemo } from 'react';

import type { DetailLevel } from '../../domain/map/baseMapFormat';
import { createFeatureCollection } from '../../domain/map/geoJson';
import { selectDetailLevel, snapToTiles } from '../../domain/map/landGeometry';
import { loadBaseMap } from '../../domain/map/loadBaseMap';
import {
  buildGridFeatures,
  buildLandFeatures,
  type LandOptions,
} from '../../domain/map/mapFeatures';
import { getWorldSize } from '../../domain/map/mercator';
import { expandRect, type Rect } from '../../domain/map/plane';
import type { Viewport } from '../../domain/map/viewport';
import { useBundledData } from '../../hooks/useBundledData';
import type { MapSource } from '../../platform/mapView';
import { useTheme } from '../../theme';
import { createGridLayer, createLandLayers, MIN_GRID_ZOOM } from './baseMapStyle';

const NO_FEATURES = createFeatureCollection([]);
const WORLD_BOUNDS: Rect = { left: 0, top: 0, right: 1, bottom: 1 };
const OVERVIEW_ZOOM = 0;
/** The detail reaches this many points beyond the viewport, so a short drag stays inside it. */
const DETAIL_MARGIN = 100;

/** One to two points. It changes only at whole zooms, so a small zoom does not rebuild a source. */
function getTolerance(zoom: number): number {
  return 1 / getWorldSize(Math.floor(zoom));
}

function useLandSource(id: string, level: DetailLevel | null, options: LandOptions): MapSource {
  const { colors } = useTheme();
  // Depending on values, not on objects, keeps the data while the tiles and countries are the same.
  const { left, top, right, bottom } = options.bounds;
  const { tolerance } = options;
  const countryList = options.countryCodes.join();
  return useMemo(() => {
    const bounds = { left, top, right, bottom };
    const countryCodes = countryList.split(',');
    const data = level
      ? buildLandFeatures(level, { bounds, tolerance, countryCodes })
      : NO_FEATURES;
    return { id, data, layers: createLandLayers(id, colors) };
  }, [id, level, left, top, right, bottom, tolerance, countryList, colors]);
}

interface BaseMapSourceOptions {
  viewport: Viewport;
  countryCodes: readonly string[];
  /** The sources are empty when this is false. */
  isVisible: boolean;
}

/**
 * The full base map is too large to hand to the native map. It gets a coarse world once, and above
 * it only the tiles around the viewport, at the detail that the zoom needs.
 */
export function useBaseMapSources(options: BaseMapSourceOptions): MapSource[] {
  const { viewport, countryCodes, isVisible } = options;
  const { colors } = useTheme();
  const loadedBaseMap = useBundledData(loadBaseMap);
  const baseMap = isVisible && loadedBaseMap ? loadedBaseMap : null;

  // The overview shows only during a move, so it does not hold up the first frame.
  const overviewLevel = useDeferredValue(
    baseMap && selectDetailLevel(baseMap, OVERVIEW_ZOOM),
    null,
  );
  const overviewSource = useLandSource('overview', overviewLevel, {
    bounds: WORLD_BOUNDS,
    tolerance: getTolerance(OVERVIEW_ZOOM),
    countryCodes,
  });

  const detailLevel = baseMap && selectDetailLevel(baseMap, viewport.zoom);
  const detailBounds = detailLevel
    ? snapToTiles(detailLevel, expandRect(viewport.bounds, DETAIL_MARGIN / viewport.worldSize))
    : WORLD_BOUNDS;
  const detailSource = useLandSource('detail', detailLevel, {
    bounds: detailBounds,
    tolerance: getTolerance(viewport.zoom),
    countryCodes,
  });

  const gridSource = useMemo(() => {
    const hasGrid = isVisible && viewport.zoom > MIN_GRID_ZOOM;
    const data = hasGrid ? buildGridFeatures(viewport) : NO_FEATURES;
    return { id: 'grid', data, layers: [createGridLayer(colors)] };
  }, [isVisible, viewport, colors]);

  return [overviewSource, detailSource, gridSource];
}
