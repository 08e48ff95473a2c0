import { FlashList } from '@shopify/flash-list';
import Merge from 'lucide-react-native/icons/merge';
import RouteOff from 'lucide-react-native/icons/route-off';
import { type ReactElement, startTransition, useMemo, useOptimistic } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { QueryFallback } from '../../../components/QueryFallback';
import { useBottomClearance } from '../../../components/Screen';
import type { EditableStop } from '../../../domain/edit/editableStop';
import type { Trip } from '../../../domain/records';
import { getStopListItems, type StopListItem } from '../../../domain/trips/groupStopsByDay';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import {
  editApi,
  useGetEditableStopsQuery,
  useMergeStopsMutation,
  useUndoStopEditMutation,
} from '../../../store/editApi';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { PillButton } from './PillButton';
import { StopCard } from './StopCard';

interface StopListProps {
  trip: Trip;
  header: ReactElement;
}

export function StopList({ trip, header }: StopListProps): ReactElement {
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomClearance();
  const showEditResult = useEditFeedback();
  const stopsQuery = useGetEditableStopsQuery(trip.id);
  const [mergeStops, merge] = useMergeStopsMutation();
  const [undoStopEdit] = useUndoStopEditMutation();
  const [stops, removeStop] = useOptimistic(stopsQuery.currentData, (savedStops, stopId: string) =>
    savedStops?.filter(stop => stop.id !== stopId),
  );
  const items = useMemo(
    () => getStopListItems(stops ?? [], trip.startDate),
    [stops, trip.startDate],
  );

  async function saveMerge(earlierStopId: string, laterStopId: string): Promise<void> {
    removeStop(laterStopId);
    const result = await mergeStops({ earlierStopId, laterStopId });
    showEditResult(result, { text: 'Stops merged', undoEdit: undoStopEdit });
    // The optimistic state ends with the transition, so it has to outlast the refetch.
    const options = { subscribe: false, forceRefetch: true };
    await dispatch(editApi.endpoints.getEditableStops.initiate(trip.id, options));
  }

  function renderItem({ stop, heading }: StopListItem<EditableStop>, index: number): ReactElement {
    const nextStop = stops?.at(index + 1);
    return (
      <View style={styles.item}>
        {heading !== null && (
          <AppText role="heading" variant="mono" color="accentText" style={styles.heading}>
            {heading}
          </AppText>
        )}
        <StopCard tripId={trip.id} stop={stop} />
        {nextStop && (
          <PillButton
            icon={Merge}
            label="Merge these stops"
            accessibilityLabel={`Merge these stops: ${stop.name} and ${nextStop.name}`}
            tone="accent"
            // A double tap would merge a third stop, and Undo reverts one merge only.
            isDisabled={merge.isLoading || stopsQuery.isFetching}
            onPress={() => startTransition(() => saveMerge(stop.id, nextStop.id))}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.stop.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      maintainVisibleContentPosition={{ disabled: true }}
      // The header holds dialogs, whose buttons must respond while the keyboard is open.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={styles.empty}>
          {stops ? (
            <Banner
              icon={RouteOff}
              tone="accent"
              title="No stops in these dates."
              message="Widen the dates to bring them back."
            />
          ) : (
            <QueryFallback query={stopsQuery} skeletonHeights={[180, 180]} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
  item: { gap: spacing.xs, paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
  heading: { padding: spacing.xs },
  empty: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
