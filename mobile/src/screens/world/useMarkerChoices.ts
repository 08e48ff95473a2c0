import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';

import type { Pin } from '../../domain/records';
import { listTripFacts, type WorldTrip } from '../../domain/world/worldOverview';
import { useRootNavigation } from '../../navigation/routes';
import type { MarkerChoice } from './MarkerChoiceDialog';

interface MarkerChoices {
  /** Null unless the user has to choose. */
  choices: MarkerChoice[] | null;
  clearChoices: () => void;
  openTrips: (trips: WorldTrip[]) => void;
  openPins: (pins: Pin[]) => void;
}

/** Opens a single trip or pin at once, and offers several as `choices`. */
export function useMarkerChoices(): MarkerChoices {
  const navigation = useRootNavigation();
  const [choices, setChoices] = useState<MarkerChoice[] | null>(null);

  function offerChoices(newChoices: MarkerChoice[]): void {
    if (newChoices.length === 1) {
      newChoices[0].onPress();
    } else {
      setChoices(newChoices);
    }
  }

  function toTripChoice(trip: WorldTrip): MarkerChoice {
    return {
      id: trip.id,
      icon: Route,
      label: trip.title,
      description: listTripFacts(trip).join(' · '),
      onPress: () => navigation.navigate('TripDetail', { tripId: trip.id }),
    };
  }

  function toPinChoice(pin: Pin): MarkerChoice {
    return {
      id: pin.id,
      icon: MapPin,
      label: pin.name,
      onPress: () => navigation.navigate('PinCard', { pinId: pin.id }),
    };
  }

  return {
    choices,
    clearChoices: () => setChoices(null),
    openTrips: trips => offerChoices(trips.map(toTripChoice)),
    openPins: pins => offerChoices(pins.map(toPinChoice)),
  };
}
