import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MessageCard } from '../../components/MessageCard';
import { formatCoordinates } from '../../domain/placeCard/formatCoordinates';
import { createPlaceId } from '../../domain/places/placeId';
import type { Pin } from '../../domain/records';
import { useIsPro } from '../../hooks/useIsPro';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetPinsQuery } from '../../store/pinsApi';
import { EnterCodeButton } from '../pro/EnterCodeButton';
import { UnconfirmedProBanner } from '../pro/UnconfirmedProBanner';
import { PinDialog } from '../world/PinDialog';
import { PlaceCardLayout } from './PlaceCardLayout';
import { PlaceDetails } from './PlaceDetails';
import { PlaceFallback } from './PlaceFallback';
import { PlaceMap } from './PlaceMap';

/** What the traveller wrote stays readable and editable after Pro has lapsed. */
function PinCard({ pin, onEdit }: { pin: Pin; onEdit: () => void }): ReactElement {
  const isPro = useIsPro();
  const placeId = createPlaceId(pin);
  return (
    <PlaceCardLayout
      overline={`your pin · ${formatCoordinates(pin)}`}
      title={pin.name}
      action={<IconButton icon={Pencil} label="Edit pin" onPress={onEdit} />}
      renderHero={size => <PlaceMap place={pin} size={size} />}>
      {pin.note !== '' && (
        <Card>
          <AppText variant="mono" color="textMuted">
            your note
          </AppText>
          <AppText selectable>{pin.note}</AppText>
        </Card>
      )}
      <UnconfirmedProBanner />
      {isPro ? (
        <PlaceDetails key={placeId} placeId={placeId} />
      ) : (
        <MessageCard
          icon={Lock}
          title="Details come with Pro"
          message="See the address, opening hours and story of each place that you pin.">
          <EnterCodeButton variant="tonal" size="compact" />
        </MessageCard>
      )}
    </PlaceCardLayout>
  );
}

export function PinCardScreen({ route, navigation }: StackScreenProps<'PinCard'>): ReactElement {
  const pinsQuery = useGetPinsQuery();
  const pin = pinsQuery.data?.find(({ id }) => id === route.params.pinId);
  const [editedPin, setEditedPin] = useState<Pin | null>(null);
  return (
    <>
      {pin ? (
        <PinCard pin={pin} onEdit={() => setEditedPin(pin)} />
      ) : (
        <PlaceFallback
          title="Pin"
          query={pinsQuery}
          isDeleted={pinsQuery.isSuccess && !pinsQuery.isFetching}
        />
      )}
      {editedPin && (
        <PinDialog
          pin={editedPin}
          onClose={() => setEditedPin(null)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
}
