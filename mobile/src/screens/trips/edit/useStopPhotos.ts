import { startTransition, useMemo, useOptimistic } from 'react';

import type { Photo, StopWithPhotos } from '../../../domain/trips/tripSummary';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import type { VisibilityChange } from '../../../services/photos/editPhotos';
import { editApi } from '../../../store/editApi';
import { useAppDispatch } from '../../../store/hooks';
import { useSetPhotosHiddenMutation } from '../../../store/photosApi';

export interface StopPhotos {
  /** With hidden photos, and without missing ones. */
  photos: Photo[];
  togglePhoto: (photo: Photo) => void;
  setStopHidden: (hidden: boolean) => void;
}

function applyVisibility(photos: Photo[], { photoIds, hidden }: VisibilityChange): Photo[] {
  const changedIds = new Set(photoIds);
  return photos.map(photo => (changedIds.has(photo.id) ? { ...photo, hidden } : photo));
}

/** A change of visibility shows at once, before it is saved. `stop` is undefined while it loads. */
export function useStopPhotos(stop: StopWithPhotos | undefined): StopPhotos {
  const dispatch = useAppDispatch();
  const showEditResult = useEditFeedback();
  const [setPhotosHidden] = useSetPhotosHiddenMutation();
  const savedPhotos = useMemo(() => stop?.photos.filter(photo => !photo.isMissing) ?? [], [stop]);
  const [photos, showVisibility] = useOptimistic(savedPhotos, applyVisibility);

  function saveVisibility(
    changedPhotos: Photo[],
    { hidden, text }: { hidden: boolean; text: string },
  ): void {
    if (!stop) {
      return;
    }
    const change = { tripId: stop.tripId, photoIds: changedPhotos.map(photo => photo.id), hidden };
    startTransition(async () => {
      showVisibility(change);
      showEditResult(await setPhotosHidden(change), {
        text,
        undoEdit: () => setPhotosHidden({ ...change, hidden: !hidden }),
      });
      // The optimistic state ends with this transition, so it has to outlast the refetch.
      const options = { subscribe: false, forceRefetch: true };
      await dispatch(editApi.endpoints.getStopWithPhotos.initiate(stop.id, options));
    });
  }

  return {
    photos,
    togglePhoto: photo =>
      saveVisibility([photo], {
        hidden: !photo.hidden,
        text: photo.hidden ? 'Photo shown' : 'Photo hidden',
      }),
    setStopHidden(hidden) {
      // Missing photos are included, because one that is not hidden keeps its stop on the route.
      const changedPhotos = stop?.photos.filter(photo => photo.hidden !== hidden) ?? [];
      saveVisibility(changedPhotos, { hidden, text: hidden ? 'Stop hidden' : 'Stop shown' });
    },
  };
}
