import { useState } from 'react';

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
  const [isPositioning, setIsPositioning] = useState(false);
  const [draft, setDraft] = useState<PinDraft | null>(null);

  function openLock(): void {
    navigation.navigate('PinLock');
  }

  function createDraft({ lat, lon }: Coordinates): void {
    if (isPro) {
      setDraft({ lat, lon, name: '', note: '' });
    } else {
      // A long press can be an accident, so it does not leave the map.
      const action = { label: 'Unlock', onPress: openLock };
      showSnackbar({ text: 'Your own pins are part of Pro', action });
    }
  }

  function endCreation(): void {
    setIsPositioning(false);
    setDraft(null);
  }

  const startPositioning = isPro ? (): void => setIsPositioning(true) : openLock;
  return { isPositioning, draft, startPositioning, createDraft, endCreation };
}
