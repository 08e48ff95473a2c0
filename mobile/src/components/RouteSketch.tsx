import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { loadBaseMap } from '../domain/map/loadBaseMap';
import { layOutSketchLand } from '../domain/map/sketchLand';
import { layOutSketchRoute, type SketchOptions } from '../domain/map/sketchLayout';
import { projectToScreen } from '../domain/map/viewport';
import { useBundledData } from '../hooks/useBundledData';
import { fonts, useTheme } from '../theme';
import { HaloText } from './map/HaloText';

interface RouteSketchProps extends SketchOptions {
  /** The index in `points` of the point to highlight. */
  activeIndex?: number;
}

/** A still drawing of a route. It is decorative, so screen readers skip it. Memoize its arrays. */
export const RouteSketch = memo(function RouteSketch(props: RouteSketchProps): ReactElement {
  const { points, countryCodes, width, height, showLabels, activeIndex } = props;
  const { colors } = useTheme();
  const baseMap = useBundledData(loadBaseMap);
  const route = useMemo(
    () => layOutSketchRoute({ points, width, height, showLabels }),
    [points, width, height, showLabels],
  );
  const { viewport, routeWidth, dotRadius } = route;
  const land = useMemo(
    () => baseMap && layOutSketchLand(baseMap, viewport, countryCodes),
    [baseMap, viewport, countryCodes],
  );
  const activePoint = activeIndex === undefined ? undefined : points[activeIndex];
  const activeDot = activePoint && projectToScreen(viewport, activePoint);

  return (
    <View
      testID="route-sketch"
      aria-hidden
      style={{ width, height, backgroundColor: colors.water }}>
      <Svg width={width} height={height}>
        {land && (
          <>
            <Path d={land.landPath} fill={colors.land} />
            <Path d={land.visitedLandPath} fill={colors.visitedLand} />
            <G fill="none" stroke={colors.coastline} strokeWidth={0.6} strokeLinejoin="round">
              <Path d={land.borderPath} />
              <Path d={land.gridPath} strokeOpacity={0.6} />
            </G>
          </>
        )}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={route.solidRoutePath} stroke={colors.surface} strokeWidth={routeWidth * 1.9} />
          <Path d={route.solidRoutePath} stroke={colors.accent} strokeWidth={routeWidth} />
          <Path
            d={route.dashedRoutePath}
            stroke={colors.accent}
            strokeWidth={routeWidth * 0.85}
            strokeDasharray={[routeWidth * 1.2, routeWidth * 2]}
          />
        </G>
        {activeDot && (
          <Circle
            cx={activeDot.x}
            cy={activeDot.y}
            r={dotRadius * 3.2}
            fill={colors.accent}
            fillOpacity={0.25}
          />
        )}
        <G fill={colors.accent} stroke={colors.surface} strokeWidth={dotRadius * 0.4}>
          {route.dots.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={dotRadius} />
          ))}
          {activeDot && <Circle cx={activeDot.x} cy={activeDot.y} r={dotRadius * 1.6} />}
        </G>
        {route.labels.map(label => (
          <HaloText
            key={label.text}
            label={label}
            color={colors.textPrimary}
            fontFamily={fonts.semiBold}
          />
        ))}
      </Svg>
    </View>
  );
});
