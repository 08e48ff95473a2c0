import type { ReactElement } from 'react';
import { Video } from 'react-native-video';

import type { VideoViewProps } from '../videoView';

export function NativeVideoView({
  uri,
  isPaused,
  isMuted,
  onError,
  style,
}: VideoViewProps): ReactElement {
  return (
    <Video
      source={{ uri }}
      paused={isPaused}
      muted={isMuted}
      repeat
      resizeMode="contain"
      // A muted video must not interrupt the user's music.
      disableFocus={isMuted}
      mixWithOthers={isMuted ? 'mix' : 'duck'}
      ignoreSilentSwitch="ignore"
      onError={() => onError()}
      style={style}
    />
  );
}
