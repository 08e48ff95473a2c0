import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TripLoader } from '../../../components/TripLoader';
import type { StackScreenProps } from '../../../navigation/routes';
import { StopList } from './StopList';
import { TripSettings } from './TripSettings';

const TITLE = 'Edit trip';

/** Each edit is saved at once and offers Undo, so Done only closes the screen. */
export function EditTripScreen({ route, navigation }: StackScreenProps<'EditTrip'>): ReactElement {
  const doneButton = <Button label="Done" size="compact" onPress={() => navigation.goBack()} />;

  return (
    <TripLoader tripId={route.params.tripId} title={TITLE}>
      {({ trip }) => (
        <Screen header={<ScreenHeader title={TITLE} action={doneButton} />} isScrollable={false}>
          <StopList trip={trip} header={<TripSettings trip={trip} />} />
        </Screen>
      )}
    </TripLoader>
  );
}
