import type { SketchLand } from '../map/sketchLand';
import type { Shape } from './printPage';

type LandColors = Record<'land' | 'visitedLand' | 'coastline', string>;

export function buildLandShapes(
  land: SketchLand,
  colors: LandColors,
  borderWidth: number,
): Shape[] {
  return [
    { path: land.landPath, color: colors.land },
    { path: land.visitedLandPath, color: colors.visitedLand },
    { path: land.borderPath + land.gridPath, color: colors.coastline, strokeWidth: borderWidth },
  ];
}
