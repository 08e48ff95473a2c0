import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { useBottomClearance } from '../../../components/Screen';
import { getStopListItems } from '../../../domain/trips/groupStopsByDay';
import type { RouteStop, TripDetail } from '../../../domain/trips/tripSummary';
import { spacing } from '../../../theme';
import { collapseRepeatedStops, type StopListRow } from './collapseRepeatedStops';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';
import { SNAP_INDEX, useSheetHeights } from './sheetLayout';
import { StopRow } from './StopRow';
import { useSheetScrollHandlers } from './useSheetScrollHandlers';

interface StopSheetProps extends TripDetail {
  header: ReactElement;
  topInset: number;
  selectedStopId: string | null;
  onSelectStop: (stopId: string) => void;
  onCollapsedChange: (isCollapsed: boolean) => void;
}

export function StopSheet({
  trip,
  stops,
  header,
  topInset,
  selectedStopId,
  onSelectStop,
  onCollapsedChange,
}: StopSheetProps): ReactElement {
  const bottomClearance = useBottomClearance();
  const { collapsedHeight, restingHeight } = useSheetHeights();
  // The sheet has no height until its first layout, and an unbounded list mounts every row.
  const maxHeight = useWindowDimensions().height - topInset;
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<FlashListRef<StopListRow<RouteStop>>>(null);
  const SheetScrollView = useBottomSheetScrollableCreator({
    scrollEventsHandlersHook: useSheetScrollHandlers,
  });
  const items = useMemo(() => getStopListItems(stops, trip.startDate), [stops, trip.startDate]);
  const rows = useMemo(() => collapseRepeatedStops(items, selectedStopId), [items, selectedStopId]);
  const snapPoints = useMemo(
    () => [collapsedHeight, restingHeight, '100%'],
    [collapsedHeight, restingHeight],
  );
  const revealRow = useCallback(async (index: number) => {
    sheetRef.current?.snapToIndex(SNAP_INDEX.resting);
    await listRef.current?.scrollToIndex({ index });
    // `scrollToIndex` measures the rows, but never scrolls into the bottom padding.
    const rowLayout = listRef.current?.getLayout(index);
    if (rowLayout) {
      listRef.current?.scrollToOffset({ offset: rowLayout.y, skipFirstItemOffset: false });
    }
  }, []);

  const selectedIndex = rows.findIndex(row => row.stops[0].id === selectedStopId);
  useEffect(() => {
    if (selectedIndex >= 0) {
      void revealRow(selectedIndex);
    } else {
      listRef.current?.scrollToTop();
    }
  }, [selectedIndex, revealRow]);

  // At rest, the end of the list is below the screen. This lets a selected last stop scroll into view.
  const paddingBottom = bottomClearance + (selectedIndex >= 0 ? maxHeight - restingHeight : 0);

  return (
    <BottomSheet
      ref={sheetRef}
      index={SNAP_INDEX.resting}
      snapPoints={snapPoints}
      topInset={topInset}
      onChange={index => onCollapsedChange(index === SNAP_INDEX.collapsed)}
      animateOnMount={false}
      enableDynamicSizing={false}
      // By default the sheet is one "adjustable" element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}>
      <View style={[styles.list, { maxHeight }]}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={row => row.stops[0].id}
          renderScrollComponent={SheetScrollView}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <View style={styles.empty}>
              <Banner
                icon={EyeOff}
                tone="accent"
                title="No stops to show."
                message="Widen the dates or show hidden photos in Edit trip."
              />
            </View>
          }
          renderItem={({ item: row, index }) => (
            <>
              {row.heading !== null && (
                <AppText role="heading" variant="mono" color="accentText" style={styles.dayHeading}>
                  {row.heading}
                </AppText>
              )}
              <StopRow
                stops={row.stops}
                isSelected={index === selectedIndex}
                onPress={() =>
                  index === selectedIndex ? revealRow(index) : onSelectStop(row.stops[0].id)
                }
              />
            </>
          )}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  dayHeading: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  empty: { padding: spacing.gutter },
});
