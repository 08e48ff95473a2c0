import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MapContainer } from '../../components/map/MapContainer';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useGetWorldOverviewQuery } from '../../store/worldApi';
import { WorldMap } from './WorldMap';

export function WorldScreen(): ReactElement {
  const overviewQuery = useGetWorldOverviewQuery(undefined, { skip: !useIsFocused() });
  const overview = useLastDefined(overviewQuery.data);
  if (!overview || overviewQuery.isError) {
    return (
      <Screen>
        <QueryFallback query={overviewQuery} skeletonHeights={[66, 480, 82]} />
      </Screen>
    );
  }
  return <MapContainer>{size => <WorldMap overview={overview} size={size} />}</MapContainer>;
}
