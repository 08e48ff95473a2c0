import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LimitedAccessBanner } from '../../components/LimitedAccessBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../navigation/routes';

const MESSAGES = {
  show: 'This trip’s photos are hidden, or are no longer in your library.',
  print: 'This trip’s photos are hidden or aren’t on this phone, and videos can’t be printed.',
  share: 'This trip’s photos are hidden or aren’t on this phone, and videos aren’t shared.',
};

interface NoPhotosScreenProps {
  title: string;
  tripId: string;
  purpose: keyof typeof MESSAGES;
}

export function NoPhotosScreen({ title, tripId, purpose }: NoPhotosScreenProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <LimitedAccessBanner />
      <EmptyState icon={ImageOff} title={`No photos to ${purpose}`} message={MESSAGES[purpose]}>
        <Button label="Edit trip" onPress={() => navigation.navigate('EditTrip', { tripId })} />
      </EmptyState>
    </Screen>
  );
}
