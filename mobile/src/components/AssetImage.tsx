import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

interface AssetImageProps {
  /** Null when this phone does not hold the photo. */
  uri: string | null;
  /** Read by screen readers. Without it the image is decorative. */
  label?: string;
  placeholderIconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A library photo cropped to its frame, or a placeholder when it cannot be shown. */
export function AssetImage({
  uri,
  label,
  placeholderIconSize = 18,
  style,
}: AssetImageProps): ReactElement {
  const styles = useStyles();
  // Holds the URI rather than a flag, because lists recycle this component for other photos.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const accessibilityProps =
    label === undefined
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': label } as const);
  return (
    <View {...accessibilityProps} style={[styles.frame, style]}>
      {uri === null || uri === failedUri ? (
        <Icon glyph={ImageOff} size={placeholderIconSize} color="accentText" />
      ) : (
        <Image
          // In a recycled row, iOS would show the previous photo until this one has loaded.
          key={uri}
          source={{ uri }}
          resizeMode="cover"
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentSurface,
  },
}));
