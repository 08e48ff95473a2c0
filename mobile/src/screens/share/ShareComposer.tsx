import { sortBy, xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { PhotoGrid } from '../../components/PhotoGrid';
import { PhotoTile } from '../../components/PhotoTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../components/Snackbar';
import { describePhoto } from '../../domain/print/printPhoto';
import type { PrintSource } from '../../domain/print/printSource';
import { MAX_SHARE_PHOTO_COUNT, SHARE_LIMIT_MESSAGE } from '../../domain/share/tripShare';
import { selectHighlights } from '../../domain/trips/selectHighlights';
import { useSettings } from '../../hooks/useSettings';
import { useShareTripTask } from '../../store/shareTasks';
import { findLocalPhoto } from '../print/findLocalPhoto';
import { ShareFooter } from './ShareFooter';
import { SharePreview } from './SharePreview';

function getPreselectedIds(source: PrintSource): string[] {
  return selectHighlights(source.photos, MAX_SHARE_PHOTO_COUNT).map(photo => photo.id);
}

interface ShareComposerProps {
  source: PrintSource;
  initialPhotoId: string | undefined;
}

export function ShareComposer({ source, initialPhotoId }: ShareComposerProps): ReactElement {
  const { distanceUnit } = useSettings();
  const showSnackbar = useSnackbar();
  const task = useShareTripTask();
  const [selectedIds, setSelectedIds] = useState(() => {
    const initialPhoto = findLocalPhoto(source, initialPhotoId);
    return initialPhoto ? [initialPhoto.id] : getPreselectedIds(source);
  });
  const photos = sortBy(
    selectedIds.flatMap(photoId => findLocalPhoto(source, photoId) ?? []),
    ['takenAt'],
  );
  const share = { trip: source.trip, stops: source.stops, photos, distanceUnit };

  function changeSelection(photoIds: string[]): void {
    // A running share would still send a photo that was just deselected.
    task.cancel();
    setSelectedIds(photoIds);
  }

  function togglePhoto(photoId: string): void {
    const photoIds = xor(
      photos.map(photo => photo.id),
      [photoId],
    );
    if (photoIds.length > MAX_SHARE_PHOTO_COUNT) {
      showSnackbar({ text: SHARE_LIMIT_MESSAGE });
    } else {
      changeSelection(photoIds);
    }
  }

  const header = (
    <ScreenHeader
      title="Share"
      subtitle={`${photos.length} of ${Math.min(source.photos.length, MAX_SHARE_PHOTO_COUNT)} chosen`}
      action={
        <Button
          label={photos.length > 0 ? 'Clear' : 'Suggest'}
          variant="tonal"
          size="compact"
          onPress={() => changeSelection(photos.length > 0 ? [] : getPreselectedIds(source))}
        />
      }
    />
  );
  return (
    <Screen isScrollable={false} header={header} footer={<ShareFooter share={share} task={task} />}>
      <PhotoGrid
        sections={source.days}
        header={<SharePreview share={share} onRemovePhoto={togglePhoto} />}
        renderPhoto={photo => (
          <PhotoTile
            role="checkbox"
            uri={photo.uri}
            label={describePhoto(photo)}
            isSelected={selectedIds.includes(photo.id)}
            onPress={() => togglePhoto(photo.id)}
          />
        )}
      />
    </Screen>
  );
}
