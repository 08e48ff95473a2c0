import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ServiceError } from '../../store/serviceError';
import { UnavailableScreen } from '../trips/UnavailableScreen';

interface PlaceFallbackProps {
  title: 'Place' | 'Pin';
  query: { error?: Partial<ServiceError>; refetch: () => unknown };
  isDeleted: boolean;
}

/** The loading, failed and deleted states of a card. */
export function PlaceFallback({ title, query, isDeleted }: PlaceFallbackProps): ReactElement {
  const header = <ScreenHeader title={title} />;
  if (isDeleted) {
    return (
      <UnavailableScreen
        header={header}
        icon={MapPinOff}
        title={`This ${title.toLowerCase()} is gone`}
        message="It was removed, here or on another of your phones."
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryFallback query={query} skeletonHeights={[240, 56, 186]} />
    </Screen>
  );
}
