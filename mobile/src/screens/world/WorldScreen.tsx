import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { MapContainer } from '../../components/map/MapContainer';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useGetWorldOverviewQuery } from '../../store/worldApi';
import { WorldMap } from './WorldMap';
import { WorldSkeleton } from './WorldSkeleton';

export function WorldScreen(): ReactElement {
  const overviewQuery = useGetWorldOverviewQuery(undefined, { skip: !useIsFocused() });
  const overview = useLastDefined(overviewQuery.data);
  if (overviewQuery.error) {
    return (
      <Screen header={<ScreenHeader variant="tab" title="World" />}>
        <ErrorState error={overviewQuery.error} onRetry={overviewQuery.refetch} />
      </Screen>
    );
  }
  if (!overview) {
    return <WorldSkeleton />;
  }
  return <MapContainer>{size => <WorldMap overview={overview} size={size} />}</MapContainer>;
}
