import type { ComponentProps, ReactElement } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TripLoader } from '../../components/TripLoader';

interface TripQueryLoaderProps<Data> {
  tripId: string;
  /** The screen's title until everything is loaded. */
  title: string;
  query: ComponentProps<typeof QueryFallback>['query'] & { currentData?: Data };
  skeletonHeights: number[];
  children: (data: Data) => ReactElement;
}

/** The loading, failed and deleted states of a screen that shows a query about one trip. */
export function TripQueryLoader<Data>(props: TripQueryLoaderProps<Data>): ReactElement {
  const { tripId, title, query, skeletonHeights, children } = props;
  return (
    <TripLoader tripId={tripId} title={title}>
      {() =>
        query.currentData ? (
          children(query.currentData)
        ) : (
          <Screen header={<ScreenHeader title={title} />}>
            <QueryFallback query={query} skeletonHeights={skeletonHeights} />
          </Screen>
        )
      }
    </TripLoader>
  );
}
