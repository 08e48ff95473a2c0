import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../hooks/usePlatform';
import type { VideoViewProps } from '../../platform/videoView';

interface BlogVideoProps extends Omit<VideoViewProps, 'style'> {
  label: string;
  isCurrent: boolean;
}

/** A player holds a hardware decoder, so a video that is out of view shows only its poster. */
export function BlogVideo({ label, isCurrent, ...videoProps }: BlogVideoProps): ReactElement {
  const { VideoView } = usePlatform().views;
  const isScreenFocused = useIsFocused();
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri: videoProps.uri }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
      {isCurrent && isScreenFocused && (
        <VideoView {...videoProps} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
