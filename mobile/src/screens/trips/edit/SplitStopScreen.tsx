import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useMemo, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PhotoGrid, type PhotoSection } from '../../../components/PhotoGrid';
import { PhotoTile } from '../../../components/PhotoTile';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { formatPhotoLabel } from '../../../domain/edit/describePhotos';
import { getSplitIndexes, suggestSplitIndex } from '../../../domain/edit/splitIndex';
import { formatCount, formatLocalTime } from '../../../domain/format';
import type { Photo, StopWithPhotos } from '../../../domain/trips/tripSummary';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import { type StackScreenProps, useRootNavigation } from '../../../navigation/routes';
import { useSplitStopMutation, useUndoStopEditMutation } from '../../../store/editApi';
import { UnavailableScreen } from '../UnavailableScreen';
import { StopLoader } from './StopLoader';
import { TileTag } from './TileTag';

const TITLE = 'Split stop';

function createSection(name: string, photos: Photo[]): PhotoSection<Photo> {
  return { heading: `${name} · ${formatCount(photos.length, 'photo')}`, photos };
}

function SplitEditor({ stop }: { stop: StopWithPhotos }): ReactElement {
  const navigation = useRootNavigation();
  const showEditResult = useEditFeedback();
  const [splitStop, split] = useSplitStopMutation();
  const [undoEdit] = useUndoStopEditMutation();
  // A snapshot, so that the saved split does not rearrange the grid while the screen closes.
  const [photos] = useState(() => stop.photos.filter(photo => !photo.isMissing));
  const [suggestedIndex] = useState(() => suggestSplitIndex(photos));
  const [splitIndex, setSplitIndex] = useState(suggestedIndex ?? 0);
  const sections = useMemo(
    () => [
      createSection('first stop', photos.slice(0, splitIndex)),
      createSection('second stop', photos.slice(splitIndex)),
    ],
    [photos, splitIndex],
  );
  const header = <ScreenHeader title={TITLE} subtitle={stop.name} />;

  function selectPhoto(photo: Photo): void {
    const indexes = getSplitIndexes(photos);
    setSplitIndex(indexes.find(index => photos[index].takenAt === photo.takenAt) ?? indexes[0]);
  }

  async function saveSplit(): Promise<void> {
    const result = await splitStop({ stopId: stop.id, photoId: photos[splitIndex].id });
    if (!result.error) {
      navigation.popTo('EditTrip', { tripId: stop.tripId });
    }
    showEditResult(result, { text: 'Stop split in two', undoEdit });
  }

  if (suggestedIndex === undefined) {
    return (
      <UnavailableScreen
        header={header}
        icon={Scissors}
        title="Nothing to split"
        message="A stop needs photos from at least two moments."
      />
    );
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <>
          <AppText variant="footnote" color="textSecondary" align="center">
            Tap the photo where the second stop begins.
          </AppText>
          <Button
            label="Split here"
            icon={Scissors}
            isLoading={split.isLoading}
            onPress={saveSplit}
          />
        </>
      }>
      <PhotoGrid
        sections={sections}
        initialPhotoId={photos[suggestedIndex].id}
        renderPhoto={photo => (
          <PhotoTile
            role="radio"
            uri={photo.uri}
            label={formatPhotoLabel(photo)}
            isSelected={photo === photos[splitIndex]}
            onPress={() => selectPhoto(photo)}>
            <TileTag text={formatLocalTime(photo.takenAt, photo.utcOffsetMinutes)} />
          </PhotoTile>
        )}
      />
    </Screen>
  );
}

export function SplitStopScreen({ route }: StackScreenProps<'SplitStop'>): ReactElement {
  return (
    <StopLoader stopId={route.params.stopId} title={TITLE}>
      {stop => <SplitEditor key={stop.id} stop={stop} />}
    </StopLoader>
  );
}
