import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PhotoTile } from '../../../components/PhotoTile';
import { formatCount, formatNumber } from '../../../domain/format';
import type { Photo } from '../../../domain/trips/tripSummary';
import { createThemedStyles, radii } from '../../../theme';
import { VisibilityTile } from './VisibilityTile';

const CELL_COUNT = 3;

interface StopPhotoRowProps {
  /** Undefined while they load. */
  photos: Photo[] | undefined;
  onToggle: (photo: Photo) => void;
  onOpenAll: () => void;
}

/** One row whatever the photo count, so that a card keeps its height while its photos load. */
export function StopPhotoRow({ photos, onToggle, onOpenAll }: StopPhotoRowProps): ReactElement {
  const styles = useStyles();

  function renderCell(index: number): ReactElement | undefined {
    if (!photos) {
      return <View style={styles.loading} />;
    }
    const photo = photos.at(index);
    if (photo && index === CELL_COUNT - 1 && photos.length > CELL_COUNT) {
      return (
        <PhotoTile
          uri={photo.uri}
          label={`See all ${formatCount(photos.length, 'photo')}`}
          onPress={onOpenAll}>
          <View style={[StyleSheet.absoluteFill, styles.overflow]}>
            <AppText variant="figure" color="onPhoto" maxFontSizeMultiplier={1.2}>
              +{formatNumber(photos.length - index)}
            </AppText>
          </View>
        </PhotoTile>
      );
    }
    return photo && <VisibilityTile photo={photo} onToggle={onToggle} />;
  }

  return (
    <View style={styles.row}>
      {range(CELL_COUNT).map(index => (
        <View key={index} style={styles.cell}>
          {renderCell(index)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1 },
  loading: { aspectRatio: 1, borderRadius: radii.thumbnail, backgroundColor: colors.surfaceMuted },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.backdrop,
  },
}));
