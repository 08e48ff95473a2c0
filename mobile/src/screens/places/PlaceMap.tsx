import { type ReactElement, useMemo } from 'react';

import { RouteSketch } from '../../components/RouteSketch';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Size } from '../../domain/map/plane';

const NO_COUNTRY_CODES: string[] = [];

export function PlaceMap({ point, size }: { point: Coordinates; size: Size }): ReactElement {
  const points = useMemo(() => [point], [point]);
  return <RouteSketch points={points} countryCodes={NO_COUNTRY_CODES} activeIndex={0} {...size} />;
}
