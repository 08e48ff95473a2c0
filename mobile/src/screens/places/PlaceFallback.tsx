import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../navigation/routes';
import type { ServiceError } from '../../store/serviceError';

interface PlaceFallbackProps {
  title: 'Place' | 'Pin';
  query: { error?: Partial<ServiceError>; refetch: () => unknown };
  isDeleted: boolean;
}

/** The loading, failed and deleted states of a card. */
export function PlaceFallback({ title, query, isDeleted }: PlaceFallbackProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isDeleted ? (
        <EmptyState
          icon={MapPinOff}
          title={`This ${title.toLowerCase()} is gone`}
          message="It was removed, here or on another of your phones.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeletonHeights={[240, 56, 186]} />
      )}
    </Screen>
  );
}
