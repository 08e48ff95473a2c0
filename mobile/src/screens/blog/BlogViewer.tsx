import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptionDialog } from '../../components/CaptionDialog';
import { Pager } from '../../components/Pager';
import type { Size } from '../../domain/map/plane';
import { toLocalDate } from '../../domain/time';
import { getDayNumber } from '../../domain/trips/groupStopsByDay';
import type { Photo, TripDetail } from '../../domain/trips/tripSummary';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';
import { BlogFallback } from './BlogFallback';
import { BlogHeader } from './BlogHeader';
import { BlogMenu } from './BlogMenu';
import { BlogSlide } from './BlogSlide';
import { MediaControls } from './MediaControls';
import { PhotoDetails } from './PhotoDetails';
import { CARD_MARGIN, useBlogLayout } from './useBlogLayout';
import { useBlogPhoto } from './useBlogPhoto';
import { useMediaState } from './useMediaState';

interface BlogViewerProps extends TripDetail {
  startIndex: number;
  size: Size;
}

export function BlogViewer({ trip, stops, startIndex, size }: BlogViewerProps): ReactElement {
  const summary = useLayoutSize();
  const layout = useBlogLayout(size, summary.size?.height);
  const mediaProps = useMediaState();
  const [requestedIndex, setRequestedIndex] = useState(startIndex);
  const [isScrubbing, setIsScrubbing] = useState(false);
  // A sync can move another photo to `index` while the dialog is open.
  const [captionedPhoto, setCaptionedPhoto] = useState<Photo | null>(null);

  const index = Math.min(requestedIndex, trip.photoCount - 1);
  const photoQuery = useBlogPhoto(trip.id, index);
  const { photo } = photoQuery;
  if (!photo || photoQuery.error) {
    return <BlogFallback query={photoQuery} />;
  }

  const date = toLocalDate(photo.takenAt, photo.utcOffsetMinutes);
  const isZoomed = photo.uri !== null && photo.uri === mediaProps.media.zoomedUri;
  return (
    <>
      <Pager
        index={index}
        pageCount={trip.photoCount}
        width={size.width}
        isSwipeEnabled={!isZoomed}
        onIndexChange={setRequestedIndex}
        renderPage={slideIndex => (
          <BlogSlide
            tripId={trip.id}
            index={slideIndex}
            layout={layout}
            isCurrent={slideIndex === index}
            {...mediaProps}
          />
        )}
      />
      {!isZoomed && (
        <BlogHeader
          index={index}
          photoCount={trip.photoCount}
          dayNumber={getDayNumber(trip.startDate, date)}
          onIndexChange={setRequestedIndex}
          onScrubbingChange={setIsScrubbing}
          menu={
            <BlogMenu
              trip={trip}
              photo={photo}
              onEditCaption={() => setCaptionedPhoto(photo)}
              onRestore={() => setRequestedIndex(index)}
            />
          }
        />
      )}
      <View style={[styles.footer, { bottom: layout.cardBottom }]}>
        <View style={styles.controls}>
          <MediaControls photo={photo} {...mediaProps} />
        </View>
        <View style={isZoomed && styles.hidden}>
          <PhotoDetails
            trip={trip}
            stops={stops}
            photo={photo}
            layout={layout}
            isScrubbing={isScrubbing}
            onSummaryLayout={summary.onLayout}
            onEditCaption={() => setCaptionedPhoto(photo)}
          />
        </View>
      </View>
      {captionedPhoto && (
        <CaptionDialog photo={captionedPhoto} onClose={() => setCaptionedPhoto(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: CARD_MARGIN,
    right: CARD_MARGIN,
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row', alignSelf: 'flex-end', marginBottom: spacing.lg },
  hidden: { display: 'none' },
});
