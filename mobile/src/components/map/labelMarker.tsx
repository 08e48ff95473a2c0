import { round } from 'es-toolkit';
import Svg, { Circle } from 'react-native-svg';

import { type MapLabel, PLACE_DOT_SIZE } from '../../domain/map/mapLabels';
import { expandRect, getRectCenter, getRectSize, type Point } from '../../domain/map/plane';
import type { MapMarker } from '../../platform/mapView';
import { type ColorName, type Colors, type FontFamily, fonts } from '../../theme';
import { HaloText } from './HaloText';

const LABEL_STYLES: Record<MapLabel['kind'], { color: ColorName; fontFamily: FontFamily }> = {
  marker: { color: 'textPrimary', fontFamily: fonts.semiBold },
  town: { color: 'textSecondary', fontFamily: fonts.regular },
  landmark: { color: 'accentText', fontFamily: fonts.regular },
};

function getRoundedOffset(point: Point, origin: Point): Point {
  return { x: round(point.x - origin.x, 1), y: round(point.y - origin.y, 1) };
}

/** Labels are marker views, because a text layer needs glyphs from the network on the phone. */
export function createLabelMarker(mapLabel: MapLabel, colors: Colors): MapMarker {
  const { id, kind, coordinates, origin, label } = mapLabel;
  const { color, fontFamily } = LABEL_STYLES[kind];
  const hasDot = kind !== 'marker';
  const frame = hasDot ? expandRect(label.rect, PLACE_DOT_SIZE + 2) : label.rect;
  const { width, height } = getRectSize(frame);
  const center = getRectCenter(frame);
  // Rounded, relative positions stay equal while the map pans, so the native view is not redrawn.
  const dot = getRoundedOffset(origin, { x: frame.left, y: frame.top });
  const textPosition = getRoundedOffset(label, { x: frame.left, y: frame.top });
  const offset = getRoundedOffset(center, origin);
  return {
    id: `${kind}-label-${id}`,
    coordinates,
    offset: [offset.x, offset.y],
    element: (
      <Svg width={Math.round(width)} height={Math.round(height)}>
        {hasDot && (
          <Circle
            cx={dot.x}
            cy={dot.y}
            r={PLACE_DOT_SIZE / 2 - 0.8}
            fill={kind === 'landmark' ? colors[color] : colors.land}
            stroke={colors[color]}
          />
        )}
        <HaloText
          label={{ ...label, ...textPosition }}
          color={colors[color]}
          fontFamily={fontFamily}
        />
      </Svg>
    ),
  };
}
