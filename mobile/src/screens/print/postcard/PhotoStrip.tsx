import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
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

interface PhotoStripProps {
  photos: PrintPhoto[];
  selectedPhotoId: string;
  onSelect: (photo: PrintPhoto) => void;
}

export function PhotoStrip({ photos, selectedPhotoId, onSelect }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const [initialIndex] = useState(() => photos.findIndex(photo => photo.id === selectedPhotoId));
  return (
    <View role="radiogroup" aria-label="Photo" style={styles.strip}>
      <FlashList
        horizontal
        data={photos}
        keyExtractor={photo => photo.id}
        initialScrollIndex={
          initialIndex > LEADING_PHOTO_COUNT ? initialIndex - LEADING_PHOTO_COUNT : undefined
        }
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: photo }) => (
          <Touchable
            role="radio"
            aria-checked={photo.id === selectedPhotoId}
            aria-label={describePhoto(photo)}
            onPress={() => onSelect(photo)}
            style={[styles.item, photo.id === selectedPhotoId && styles.selectedItem]}>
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
