import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { VideoViewProps } from '../../../mobile/src/platform/videoView';
import { getVideoUrl } from '../adapters/deviceClient';

export function BrowserVideoView(props: VideoViewProps): ReactElement {
  const { uri, isPaused, isMuted, onError, style } = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) videoRef.current?.pause();
    // A pause or the autoplay policy rejects `play`. An unplayable file fires `onError` instead.
    else videoRef.current?.play().catch(console.debug);
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={getVideoUrl(uri)}
        poster={uri}
        muted={isMuted}
        loop
        playsInline
        onError={() => onError()}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
