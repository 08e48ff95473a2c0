import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/map/plane';

/** Phones blur on the CPU, so a small copy is blurred and then enlarged. */
const REDUCTION_FACTOR = 8;
/** Moves the faded edge of the blur off the screen. */
const OVERSCAN = 1.4;

export function BlurredBackdrop({ uri, size }: { uri: string; size: Size }): ReactElement {
  const reducedSize = {
    width: size.width / REDUCTION_FACTOR,
    height: size.height / REDUCTION_FACTOR,
  };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Image
        source={{ uri }}
        blurRadius={4}
        resizeMode="cover"
        resizeMethod="resize"
        accessibilityIgnoresInvertColors
        style={[styles.image, reducedSize]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // At this opacity, white text keeps a contrast of 4.5 over a white photo.
  image: { opacity: 0.42, transform: [{ scale: REDUCTION_FACTOR * OVERSCAN }] },
});
