import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LimitedAccessBanner } from '../../../components/LimitedAccessBanner';
import { Screen } from '../../../components/Screen';
import { useSnackbar } from '../../../components/Snackbar';
import { formatCount } from '../../../domain/format';
import type { SuggestedTrip } from '../../../domain/suggestions/suggestedTrip';
import { useLibraryRevision } from '../../../hooks/useLibraryRevision';
import { useRootNavigation } from '../../../navigation/routes';
import {
  useAddSuggestedTripsTask,
  useFindTripsTask,
  useGetSuggestionsQuery,
} from '../../../store/suggestionsApi';
import { spacing } from '../../../theme';
import { AddAllFooter } from './AddAllFooter';
import { SearchStatus } from './SearchStatus';
import { SuggestionRow } from './SuggestionRow';

export function TripSearch({ header }: { header: ReactNode }): ReactElement {
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const libraryRevision = useLibraryRevision();
  const { data: suggestions = [], error, isFetching, refetch } = useGetSuggestionsQuery();
  const search = useFindTripsTask();
  const addition = useAddSuggestedTripsTask();

  const startSearch = search.start;
  useEffect(() => void startSearch(), [startSearch, libraryRevision]);

  const resultRevision = search.state.status === 'running' && search.state.progress?.resultRevision;
  useEffect(() => {
    if (resultRevision) {
      void refetch();
    }
  }, [refetch, resultRevision]);

  async function addTrips(chosenSuggestions: SuggestedTrip[]): Promise<void> {
    const outcome = await addition.start(chosenSuggestions);
    if (outcome.status === 'failed') {
      showSnackbar({ text: outcome.error.message });
    } else if (outcome.status === 'succeeded') {
      showSnackbar({ text: `${formatCount(outcome.result.length, 'trip')} added` });
      if (chosenSuggestions.length === suggestions.length && search.state.status !== 'running') {
        navigation.goBack();
      }
    }
  }

  if (error) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (search.state.status === 'succeeded' && !isFetching && suggestions.length === 0) {
    return (
      <Screen header={header}>
        <LimitedAccessBanner />
        <EmptyState
          icon={Search}
          title="No new trips found"
          message="We look for days spent well away from home. For anything else, pick the dates yourself.">
          <Button label="New trip" icon={Plus} onPress={() => navigation.replace('NewTrip')} />
        </EmptyState>
      </Screen>
    );
  }

  const notices = (
    <>
      <LimitedAccessBanner />
      <SearchStatus search={search} tripCount={suggestions.length} />
    </>
  );
  if (suggestions.length === 0) {
    return (
      <Screen header={header}>
        {notices}
        <EmptyState
          icon={Search}
          title="Your trips will appear here"
          message="We look for days spent well away from home."
        />
      </Screen>
    );
  }

  const additionProgress = addition.state.status === 'running' ? addition.state.progress : null;
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        suggestions.length > 0 && (
          <AddAllFooter
            tripCount={suggestions.length}
            progress={additionProgress}
            onAddAll={() => addTrips(suggestions)}
            onCancel={addition.cancel}
          />
        )
      }>
      <FlashList
        data={suggestions}
        keyExtractor={suggestion => suggestion.startDate}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<View style={styles.status}>{notices}</View>}
        renderItem={({ item }) => (
          <SuggestionRow
            suggestion={item}
            isAdding={item.startDate === additionProgress?.currentSuggestion.startDate}
            isDisabled={additionProgress !== null}
            onAdd={() => addTrips([item])}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  status: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
