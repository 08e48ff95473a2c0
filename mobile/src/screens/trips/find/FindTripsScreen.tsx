import type { ReactElement } from 'react';

import { PhotoAccessGate } from '../../../components/PhotoAccessGate';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TripSearch } from './TripSearch';

export function FindTripsScreen(): ReactElement {
  const header = <ScreenHeader title="Find my trips" subtitle="all on this phone" />;
  return (
    <PhotoAccessGate header={header}>
      <TripSearch header={header} />
    </PhotoAccessGate>
  );
}
