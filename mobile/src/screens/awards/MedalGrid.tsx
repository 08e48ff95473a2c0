import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useBottomClearance } from '../../components/Screen';
import type { MedalSummary } from '../../domain/awards/medal';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { createThemedStyles, radii, spacing } from '../../theme';
import { MedalCell } from './MedalCell';
import { buildMedalRows, type MedalRow, type MedalRowOptions } from './medalRows';

/** Relative to the text size. Below it, three columns would break names in the middle of a word. */
const MIN_THREE_COLUMN_WIDTH = 300;

interface MedalGridProps extends Omit<MedalRowOptions, 'columnCount'> {
  medals: MedalSummary[];
  /** The grid returns to its top when this changes. */
  filterKey: string;
}

export const MedalGrid = memo(function MedalGrid(props: MedalGridProps): ReactElement {
  const { medals, filterKey, emptyHint, lockedNote } = props;
  const styles = useStyles();
  const listRef = useRef<FlashListRef<MedalRow>>(null);
  const paddingBottom = useBottomClearance();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_THREE_COLUMN_WIDTH ? 2 : 3;
  const isCompact = useIsCompactWidth() && columnCount === 3;
  const rows = useMemo(
    () => buildMedalRows(medals, { columnCount, emptyHint, lockedNote }),
    [medals, columnCount, emptyHint, lockedNote],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderRow({ item: row }: { item: MedalRow }): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <View style={[styles.heading, row.isEarned && styles.earned]}>
            <AppText role="heading" variant="heading">
              {row.title}
            </AppText>
            <AppText variant="mono" color="textMuted">
              {row.note}
            </AppText>
          </View>
        );
      case 'medals':
        return (
          <View style={[styles.medals, row.isEarned && styles.earned]}>
            {row.medals.map((medal, index) => (
              // The index as key lets a recycled row keep its views.
              <View key={index} style={{ width: `${100 / columnCount}%` }}>
                <MedalCell medal={medal} isCompact={isCompact} />
              </View>
            ))}
          </View>
        );
      case 'earnedFooter':
        return (
          <View style={[styles.footer, styles.earned]}>
            {row.hint !== undefined && <AppText color="textSecondary">{row.hint}</AppText>}
          </View>
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.id}
      getItemType={row => `${row.type}-${row.isEarned}`}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
});

const useStyles = createThemedStyles(colors => ({
  earned: { backgroundColor: colors.surface },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    paddingBottom: 6,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  medals: { flexDirection: 'row', paddingHorizontal: 6 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
