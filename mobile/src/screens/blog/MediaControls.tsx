import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';

import { OverlayButton } from '../../components/OverlayButton';
import type { Photo } from '../../domain/trips/tripSummary';
import type { MediaProps } from './useMediaState';

export function MediaControls(props: MediaProps & { photo: Photo }): ReactElement | null {
  const { photo, media, onMediaAction } = props;
  const { uri } = photo;
  if (uri === null || media.failedUris.includes(uri)) {
    return null;
  }
  if (!photo.isVideo) {
    const isZoomed = media.zoomedUri === uri;
    return (
      <OverlayButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => onMediaAction({ type: 'zoom', uri: isZoomed ? null : uri })}
      />
    );
  }
  const isPaused = media.pausedUri === uri;
  return (
    <>
      <OverlayButton
        icon={media.isMuted ? VolumeX : Volume2}
        label={media.isMuted ? 'Turn sound on' : 'Turn sound off'}
        onPress={() => onMediaAction({ type: 'toggleSound' })}
      />
      <OverlayButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Play' : 'Pause'}
        onPress={() => onMediaAction({ type: 'pause', uri: isPaused ? null : uri })}
      />
    </>
  );
}
