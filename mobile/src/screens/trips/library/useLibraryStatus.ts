import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { TripSummary } from '../../../domain/trips/tripSummary';
import { useLibraryRevision } from '../../../hooks/useLibraryRevision';
import type { LibraryStatus } from '../../../services/library/checkTripLibrary';
import { baseApi } from '../../../store/baseApi';
import { useAppDispatch } from '../../../store/hooks';
import { useCheckTripLibraryTask } from '../../../store/libraryChangesApi';

interface LibraryCheckState {
  /** The last result, which stays while the next check runs. */
  status: LibraryStatus | null;
  hasFailed: boolean;
  checkLibrary: () => void;
  /** Removes the offer of new photos without waiting for the next check. */
  clearNewAssets: () => void;
}

/** Checks the library when the trip opens, and again after the library or the trip has changed. */
export function useLibraryStatus(trip: TripSummary): LibraryCheckState {
  const dispatch = useAppDispatch();
  const { state: check, start: startCheck } = useCheckTripLibraryTask();
  const [status, setStatus] = useState<LibraryStatus | null>(null);

  const checkLibrary = useCallback(() => {
    const onPhotosChanged = (): void => void dispatch(baseApi.util.invalidateTags(['Trips']));
    void startCheck({ tripId: trip.id, onPhotosChanged }).then(outcome => {
      if (outcome.status === 'succeeded') {
        setStatus(outcome.result);
      }
    });
  }, [dispatch, startCheck, trip.id]);

  // A series of edits on a screen above this one causes one check, on return.
  const tripRevision = `${trip.startDate}/${trip.endDate}/${trip.photoCount}`;
  const [focusedTripRevision, setFocusedTripRevision] = useState(tripRevision);
  const isFocused = useIsFocused();
  if (isFocused && focusedTripRevision !== tripRevision) {
    setFocusedTripRevision(tripRevision);
  }

  const libraryRevision = useLibraryRevision();
  useEffect(() => {
    if (libraryRevision !== undefined) {
      checkLibrary();
    }
  }, [checkLibrary, libraryRevision, focusedTripRevision]);

  return {
    status,
    hasFailed: check.status === 'failed',
    checkLibrary,
    clearNewAssets: () => setStatus(current => current && { ...current, newAssets: [] }),
  };
}
