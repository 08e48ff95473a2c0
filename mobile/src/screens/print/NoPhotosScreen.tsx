import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LimitedAccessBanner } from '../../components/LimitedAccessBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../navigation/routes';

export function NoPhotosScreen({ title, tripId }: { title: string; tripId: string }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <LimitedAccessBanner />
      <EmptyState
        icon={ImageOff}
        title="No photos to print"
        message="This trip’s photos are hidden or aren’t on this phone, and videos can’t be printed.">
        <Button label="Edit trip" onPress={() => navigation.navigate('EditTrip', { tripId })} />
      </EmptyState>
    </Screen>
  );
}
