import type { ReactElement } from 'react';

import { PhotoAccessGate } from '../../../components/PhotoAccessGate';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useGetSuggestedDatesQuery } from '../../../store/tripsApi';
import { NewTripForm } from './NewTripForm';

function NewTripFormLoader({ header }: { header: ReactElement }): ReactElement {
  const datesQuery = useGetSuggestedDatesQuery();
  if (!datesQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={datesQuery} skeletonHeights={[72, 72, 340]} />
      </Screen>
    );
  }
  return <NewTripForm header={header} initialDates={datesQuery.data} />;
}

export function NewTripScreen(): ReactElement {
  const header = <ScreenHeader variant="modal" title="New trip" />;
  return (
    <PhotoAccessGate header={header}>
      <NewTripFormLoader header={header} />
    </PhotoAccessGate>
  );
}
