import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AssetImage } from '../../../components/AssetImage';
import { Touchable } from '../../../components/Touchable';
import { describePhoto, isLowResolution, type PrintPhoto } from '../../../domain/print/printPhoto';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { LowResolutionBadge } from '../LowResolutionBadge';

const ITEM_SIZE = 72;
const OUTLINE_WIDTH = 2;
/** How many photos show before the selected one at first. */
const LEADING_PHOTO_COUNT = 2;
/** A list lays out every item, so the strip holds only this many photos on each side. */
const NEIGHBOR_COUNT = 50;

interface PhotoStripProps {
  /** In time order. */
  photos: PrintPhoto[];
  selectedPhoto: PrintPhoto;
  onSelect: (photo: PrintPhoto) => void;
}

/** The photos around the one that was selected when the strip mounted. */
export function PhotoStrip({ photos, selectedPhoto, onSelect }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const [centerIndex] = useState(() => photos.indexOf(selectedPhoto));
  const startIndex = Math.max(0, centerIndex - NEIGHBOR_COUNT);
  const nearbyPhotos = useMemo(
    () => photos.slice(startIndex, centerIndex + NEIGHBOR_COUNT + 1),
    [photos, startIndex, centerIndex],
  );
  const scrollIndex = centerIndex - startIndex - LEADING_PHOTO_COUNT;
  return (
    <View role="radiogroup" aria-label="Photo" style={styles.strip}>
      <FlashList
        horizontal
        data={nearbyPhotos}
        keyExtractor={photo => photo.id}
        initialScrollIndex={scrollIndex > 0 ? scrollIndex : undefined}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: photo }) => (
          <Touchable
            role="radio"
            aria-checked={photo.id === selectedPhoto.id}
            aria-label={describePhoto(photo)}
            onPress={() => onSelect(photo)}
            style={[styles.item, photo.id === selectedPhoto.id && styles.selectedItem]}>
            <AssetImage uri={photo.uri} style={styles.image} />
            {isLowResolution(photo) && <LowResolutionBadge size={20} />}
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { height: ITEM_SIZE },
  content: { paddingHorizontal: spacing.gutter - 2 * OUTLINE_WIDTH },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.input,
    borderColor: 'transparent',
  },
  selectedItem: { borderColor: colors.accent },
  image: { flex: 1, borderRadius: radii.thumbnail },
}));
