import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BlogPhoto } from '../../domain/blog/blogPage';
import type { Size } from '../../domain/map/plane';
import { BlogVideo } from './BlogVideo';
import { BlurredBackdrop } from './BlurredBackdrop';
import { UnavailablePhoto } from './UnavailablePhoto';
import { type BlogLayout, getPhotoFrame } from './useBlogLayout';
import { useBlogPhoto } from './useBlogPhoto';
import type { MediaProps } from './useMediaState';
import { ZoomablePhoto } from './ZoomablePhoto';

interface BlogSlideProps extends MediaProps {
  tripId: string;
  index: number;
  layout: BlogLayout;
  isCurrent: boolean;
}

function SlideContent(props: BlogSlideProps & { photo: BlogPhoto; frame: Size }): ReactElement {
  const { photo, frame, isCurrent, media, onMediaAction } = props;
  const { uri } = photo;
  if (uri === null) {
    return <UnavailablePhoto isVideo={photo.isVideo} />;
  }
  if (media.failedUris.includes(uri)) {
    return (
      <UnavailablePhoto
        isVideo={photo.isVideo}
        onRetry={() => onMediaAction({ type: 'retry', uri })}
      />
    );
  }
  const reportFailure = (): void => onMediaAction({ type: 'fail', uri });
  return photo.isVideo ? (
    <BlogVideo
      uri={uri}
      label={`Video of ${photo.stop.name}`}
      isCurrent={isCurrent}
      isPaused={media.pausedUri === uri}
      isMuted={media.isMuted}
      onError={reportFailure}
    />
  ) : (
    <ZoomablePhoto
      uri={uri}
      label={`Photo of ${photo.stop.name}`}
      pixelSize={photo}
      frame={frame}
      isZoomed={media.zoomedUri === uri}
      onZoomChange={isZoomed => onMediaAction({ type: 'zoom', uri: isZoomed ? uri : null })}
      onError={reportFailure}
    />
  );
}

export const BlogSlide = memo(function BlogSlide(props: BlogSlideProps): ReactElement | null {
  const { photo } = useBlogPhoto(props.tripId, props.index);
  if (!photo) {
    return null;
  }
  const frame = getPhotoFrame(props.layout, photo.caption);
  return (
    <>
      {photo.uri !== null && <BlurredBackdrop uri={photo.uri} size={props.layout.screen} />}
      <View style={frame}>
        <SlideContent photo={photo} frame={frame} {...props} />
      </View>
    </>
  );
});
