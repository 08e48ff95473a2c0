import { useEffect, useState } from 'react';

import { useSnackbar } from '../../components/Snackbar';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { PinDraft } from '../../domain/pins/pinForm';
import { useIsPro } from '../../hooks/useIsPro';
import { useRootNavigation } from '../../navigation/routes';

interface PinCreation {
  isPositioning: boolean;
  /** The pin that is being named. */
  draft: PinDraft | null;
  startPositioning: () => void;
  createDraft: (coordinates: Coordinates) => void;
  endCreation: () => void;
}

/** A long press creates the draft at once. The button lets the user position the pin first. */
export function usePinCreation(): PinCreation {
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const isPro = useIsPro();
  const [isPinRequested, setIsPinRequested] = useState(false);
  const [draft, setDraft] = useState<PinDraft | null>(null);

  // The request waits while the lock is open. Returning from it without Pro drops the request.
  useEffect(() => {
    if (!isPro) {
      return navigation.addListener('focus', () => setIsPinRequested(false));
    }
  }, [isPro, navigation]);

  function startPositioning(): void {
    setIsPinRequested(true);
    if (!isPro) {
      navigation.navigate('PinLock');
    }
  }

  function createDraft({ lat, lon }: Coordinates): void {
    if (isPro) {
      setDraft({ lat, lon, name: '', note: '' });
    } else {
      // A long press can be an accident, so it does not leave the map.
      const action = { label: 'Unlock', onPress: startPositioning };
      showSnackbar({ text: 'Your own pins are part of Pro', action });
    }
  }

  function endCreation(): void {
    setIsPinRequested(false);
    setDraft(null);
  }

  const isPositioning = isPinRequested && isPro;
  return { isPositioning, draft, startPositioning, createDraft, endCreation };
}
