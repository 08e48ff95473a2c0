import { groupBy } from 'es-toolkit';
import ImageOff from 'lucide-react-native/icons/image-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useMemo } from 'react';

import { Button } from '../../../components/Button';
import { PhotoGrid, type PhotoSection } from '../../../components/PhotoGrid';
import { PhotoTile } from '../../../components/PhotoTile';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen, useBottomClearance } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TripLoader } from '../../../components/TripLoader';
import { formatPhotoLabel } from '../../../domain/edit/describePhotos';
import { formatGroupHeading, groupStopsByDay } from '../../../domain/trips/groupStopsByDay';
import { isCoverCandidate, type Photo, type TripDetail } from '../../../domain/trips/tripSummary';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import { type StackScreenProps, useRootNavigation } from '../../../navigation/routes';
import { useSetCoverPhotoMutation } from '../../../store/photosApi';
import { useGetTripPhotosQuery } from '../../../store/tripsApi';
import { UnavailableScreen } from '../UnavailableScreen';

const TITLE = 'Cover photo';

function getCoverSections({ trip, stops }: TripDetail, photos: Photo[]): PhotoSection<Photo>[] {
  const photosByStopId = groupBy(photos.filter(isCoverCandidate), photo => photo.stopId);
  const stopsWithPhotos = stops.filter(stop => stop.id in photosByStopId);
  return groupStopsByDay(stopsWithPhotos, trip.startDate).map(group => ({
    heading: formatGroupHeading(group),
    photos: group.stops.flatMap(stop => photosByStopId[stop.id]),
  }));
}

function CoverPicker({ detail }: { detail: TripDetail }): ReactElement {
  const { id: tripId, title, coverPhotoId, coverPhoto } = detail.trip;
  const navigation = useRootNavigation();
  const bottomClearance = useBottomClearance();
  const showEditResult = useEditFeedback();
  const [setCoverPhoto] = useSetCoverPhotoMutation();
  const photosQuery = useGetTripPhotosQuery(tripId);
  const photos = photosQuery.currentData;
  const sections = useMemo(() => photos && getCoverSections(detail, photos), [detail, photos]);
  const header = <ScreenHeader title={TITLE} subtitle={title} />;
  const isAutomatic = coverPhotoId === null;

  async function saveCover(photoId: string | null): Promise<void> {
    navigation.popTo('EditTrip', { tripId });
    showEditResult(await setCoverPhoto({ tripId, photoId }), {
      text: 'Cover changed',
      undoEdit: () => setCoverPhoto({ tripId, photoId: coverPhotoId }),
    });
  }

  if (!sections) {
    return (
      <Screen header={header}>
        <QueryFallback query={photosQuery} skeletonHeights={[112, 112, 112]} />
      </Screen>
    );
  }
  if (sections.length === 0) {
    return (
      <UnavailableScreen
        header={header}
        icon={ImageOff}
        title="No photos to choose from"
        message="A cover has to be on this phone and not hidden."
      />
    );
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        !isAutomatic && (
          <Button
            label="Let Wayprint choose"
            icon={Sparkles}
            variant="secondary"
            onPress={() => saveCover(null)}
          />
        )
      }>
      <PhotoGrid
        sections={sections}
        initialPhotoId={coverPhotoId ?? undefined}
        paddingBottom={isAutomatic ? bottomClearance : undefined}
        renderPhoto={photo => (
          <PhotoTile
            role="radio"
            uri={photo.uri}
            label={formatPhotoLabel(photo)}
            isSelected={photo.id === coverPhoto?.id}
            onPress={() => saveCover(photo.id)}
          />
        )}
      />
    </Screen>
  );
}

export function ChooseCoverScreen({ route }: StackScreenProps<'ChooseCover'>): ReactElement {
  return (
    <TripLoader tripId={route.params.tripId} title={TITLE}>
      {detail => <CoverPicker detail={detail} />}
    </TripLoader>
  );
}
