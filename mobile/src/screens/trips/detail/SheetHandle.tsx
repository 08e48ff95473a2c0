import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, radii } from '../../../theme';
import { SNAP_INDEX } from './sheetLayout';

/** A tap does what a drag does, for those who cannot drag. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();

  function toggleExpanded(): void {
    const isResting = Math.round(animatedIndex.get()) === SNAP_INDEX.resting;
    snapToIndex(isResting ? SNAP_INDEX.expanded : SNAP_INDEX.resting);
  }

  return (
    <Pressable
      role="button"
      aria-label="Resize the list of stops"
      hitSlop={10}
      onPress={toggleExpanded}
      style={styles.handle}>
      <View style={styles.indicator} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 44, height: 4, borderRadius: radii.pill, backgroundColor: colors.disabled },
}));
