import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AssetImage } from '../../components/AssetImage';
import { Icon } from '../../components/Icon';
import { useBottomClearance } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { groupConsecutive } from '../../domain/book/selectPhotos';
import { formatCount } from '../../domain/format';
import {
  describePhoto,
  formatPhotosHeading,
  isLowResolution,
  type PrintPhoto,
  type PrintSource,
} from '../../domain/print/printPhoto';
import { createThemedStyles, radii, spacing } from '../../theme';
import { FullScreenModal } from './FullScreenModal';
import { LowResolutionBadge } from './LowResolutionBadge';

const COLUMN_COUNT = 3;
const TILE_PADDING = 3;

interface PhotoRow {
  /** Set on the first row of each day. */
  heading: string | null;
  photos: PrintPhoto[];
}

function getPhotoRows({ photos, trip }: PrintSource): PhotoRow[] {
  return groupConsecutive(photos, (previous, next) => previous.date === next.date).flatMap(day =>
    chunk(day, COLUMN_COUNT).map((rowPhotos, index) => ({
      heading: index === 0 ? formatPhotosHeading(day, trip.startDate) : null,
      photos: rowPhotos,
    })),
  );
}

interface PhotoTileProps {
  photo: PrintPhoto;
  isSelected: boolean;
  isInBook: boolean;
  onPress: () => void;
}

function PhotoTile({ photo, isSelected, isInBook, onPress }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const notes = [isInBook && 'in the book', isLowResolution(photo) && 'low resolution'];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[describePhoto(photo), ...notes].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}>
      <View>
        <AssetImage uri={photo.uri} style={styles.image} />
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
        {(isSelected || isInBook) && (
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <Icon
              glyph={isSelected ? Check : BookOpen}
              size={15}
              color={isSelected ? 'onAccent' : 'textPrimary'}
            />
          </View>
        )}
        {isLowResolution(photo) && <LowResolutionBadge />}
      </View>
    </Touchable>
  );
}

interface PhotoPickerProps {
  source: PrintSource;
  selectedPhotoId: string;
  /** The photos that the book has already. */
  bookPhotoIds?: Set<string>;
  onSelect: (photo: PrintPhoto) => void;
  onClose: () => void;
}

export function PhotoPicker(props: PhotoPickerProps): ReactElement {
  const { source, selectedPhotoId, bookPhotoIds, onSelect, onClose } = props;
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  const rows = useMemo(() => getPhotoRows(source), [source]);
  const selectedRowIndex = rows.findIndex(row =>
    row.photos.some(photo => photo.id === selectedPhotoId),
  );

  function renderRow({ item: row }: { item: PhotoRow }): ReactElement {
    return (
      <View>
        {row.heading !== null && (
          <AppText variant="mono" color="textMuted" style={styles.heading}>
            {row.heading}
          </AppText>
        )}
        <View style={styles.row}>
          {row.photos.map((photo, index) => (
            <PhotoTile
              key={index}
              photo={photo}
              isSelected={photo.id === selectedPhotoId}
              isInBook={bookPhotoIds?.has(photo.id) ?? false}
              onPress={() => {
                onSelect(photo);
                onClose();
              }}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <FullScreenModal
      title="Choose a photo"
      subtitle={formatCount(source.photos.length, 'photo')}
      onClose={onClose}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.photos[0].id}
        initialScrollIndex={Math.max(0, selectedRowIndex - 1)}
        contentContainerStyle={{ paddingBottom: bottomClearance }}
      />
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', paddingHorizontal: spacing.gutter - TILE_PADDING },
  tile: { width: `${100 / COLUMN_COUNT}%`, padding: TILE_PADDING },
  image: { aspectRatio: 1, borderRadius: radii.thumbnail },
  outline: { borderWidth: 3, borderRadius: radii.thumbnail, borderColor: colors.accent },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedBadge: { backgroundColor: colors.accent },
}));
