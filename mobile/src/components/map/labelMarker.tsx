import Svg, { Circle } from 'react-native-svg';

import { type MapLabel, PLACE_DOT_SIZE } from '../../domain/map/mapLabels';
import { expandRect, getRectCenter, getRectSize } from '../../domain/map/plane';
import type { MapMarker } from '../../platform/mapView';
import { type ColorName, type Colors, type FontFamily, fonts } from '../../theme';
import { HaloText } from './HaloText';

const LABEL_STYLES: Record<MapLabel['kind'], { color: ColorName; fontFamily: FontFamily }> = {
  marker: { color: 'textPrimary', fontFamily: fonts.semiBold },
  town: { color: 'textSecondary', fontFamily: fonts.regular },
  landmark: { color: 'accentText', fontFamily: fonts.regular },
};

/** Labels are marker views, because a text layer needs glyphs from the network on the phone. */
export function createLabelMarker(mapLabel: MapLabel, colors: Colors): MapMarker {
  const { id, kind, coordinates, origin, label } = mapLabel;
  const { color, fontFamily } = LABEL_STYLES[kind];
  const hasDot = kind !== 'marker';
  const frame = hasDot ? expandRect(label.rect, PLACE_DOT_SIZE + 2) : label.rect;
  const { width, height } = getRectSize(frame);
  const center = getRectCenter(frame);
  return {
    id: `${kind}-label-${id}`,
    coordinates,
    offset: [center.x - origin.x, center.y - origin.y],
    element: (
      <Svg width={width} height={height} viewBox={`${frame.left} ${frame.top} ${width} ${height}`}>
        {hasDot && (
          <Circle
            cx={origin.x}
            cy={origin.y}
            r={PLACE_DOT_SIZE / 2 - 0.8}
            fill={kind === 'landmark' ? colors[color] : colors.land}
            stroke={colors[color]}
          />
        )}
        <HaloText label={label} color={colors[color]} fontFamily={fontFamily} />
      </Svg>
    ),
  };
}
