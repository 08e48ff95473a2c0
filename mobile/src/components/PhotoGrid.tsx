import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

const COLUMN_COUNT = 3;
const CELL_PADDING = 3;

export interface PhotoSection<GridPhoto> {
  heading?: string;
  photos: GridPhoto[];
}

interface PhotoGridProps<GridPhoto> {
  /** Memoize it. */
  sections: PhotoSection<GridPhoto>[];
  /** Returns a `PhotoTile`. */
  renderPhoto: (photo: GridPhoto) => ReactElement;
  /** Scrolls with the grid. */
  header?: ReactElement;
  /** The grid opens with this photo in view. */
  initialPhotoId?: string;
  paddingBottom?: number;
}

function splitIntoRows<GridPhoto>(sections: PhotoSection<GridPhoto>[]): PhotoSection<GridPhoto>[] {
  return sections.flatMap(section =>
    chunk(section.photos, COLUMN_COUNT).map((photos, index) => ({
      heading: index === 0 ? section.heading : undefined,
      photos,
    })),
  );
}

function findRowIndex(rows: PhotoSection<{ id: string }>[], photoId: string): number {
  return rows.findIndex(row => row.photos.some(photo => photo.id === photoId));
}

/** A virtualized grid that fills its parent and keeps the screen's gutters. */
export function PhotoGrid<GridPhoto extends { id: string }>({
  sections,
  renderPhoto,
  header,
  initialPhotoId,
  paddingBottom = spacing.sm,
}: PhotoGridProps<GridPhoto>): ReactElement {
  const rows = useMemo(() => splitIntoRows(sections), [sections]);
  const initialRowIndex = useMemo(
    () => (initialPhotoId ? findRowIndex(rows, initialPhotoId) : 0),
    [rows, initialPhotoId],
  );

  function renderRow({ item: row }: { item: PhotoSection<GridPhoto> }): ReactElement {
    return (
      <View>
        {row.heading !== undefined && (
          <AppText role="heading" variant="mono" color="accentText" style={styles.heading}>
            {row.heading}
          </AppText>
        )}
        <View style={styles.row}>
          {row.photos.map((photo, index) => (
            <View key={index} style={styles.cell}>
              {renderPhoto(photo)}
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.photos[0].id}
      initialScrollIndex={initialRowIndex > 1 ? initialRowIndex - 1 : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', paddingHorizontal: spacing.gutter - CELL_PADDING },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_PADDING },
});
