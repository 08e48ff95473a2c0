import { FlashList } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AssetImage } from '../../components/AssetImage';
import { OverlayButton } from '../../components/OverlayButton';
import { describePhoto, type PrintPhoto } from '../../domain/print/printPhoto';
import { createThemedStyles, spacing } from '../../theme';

/** Leaves the first row of the grid in view on a small phone. */
const WINDOW_HEIGHT_RATIO = 0.165;
/** The cut-off photo shows that the row scrolls. */
const MAX_VISIBLE_PHOTO_COUNT = 2.6;

interface ChosenPhotosProps {
  photos: PrintPhoto[];
  onRemove: (photoId: string) => void;
}

/** In the grid of a long trip, the chosen photos are too far apart to review. */
export function ChosenPhotos({ photos, onRemove }: ChosenPhotosProps): ReactElement {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const height = Math.round(windowSize.height * WINDOW_HEIGHT_RATIO);
  const cardWidth = windowSize.width - 2 * spacing.gutter;
  const width = cardWidth / Math.min(photos.length, MAX_VISIBLE_PHOTO_COUNT);

  if (photos.length === 0) {
    return (
      <View style={[styles.placeholder, { height }]}>
        <AppText variant="label" color="accentText" align="center">
          Choose photos below.
        </AppText>
      </View>
    );
  }
  return (
    <View style={{ height }}>
      <FlashList
        horizontal
        data={photos}
        keyExtractor={photo => photo.id}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item: photo, index }) => (
          <View style={[{ width, height }, index > 0 && styles.spaced]}>
            <AssetImage uri={photo.uri} style={styles.image} />
            <View style={styles.corner}>
              <OverlayButton
                icon={X}
                label={`Remove ${describePhoto(photo)}`}
                onPress={() => onRemove(photo.id)}
              />
            </View>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accentSurface,
  },
  spaced: { paddingLeft: 2 },
  image: { flex: 1 },
  corner: { position: 'absolute', top: 0, right: 0 },
}));
