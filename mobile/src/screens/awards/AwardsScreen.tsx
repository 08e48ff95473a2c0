import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { MessageCard } from '../../components/MessageCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { MedalSummary } from '../../domain/awards/medal';
import { createMedalSearch } from '../../domain/awards/searchMedals';
import { formatCount } from '../../domain/format';
import type { AwardKind } from '../../domain/records';
import { useBackButton } from '../../hooks/useBackButton';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useGetMedalsQuery } from '../../store/awardsApi';
import { spacing } from '../../theme';
import { MedalGrid } from './MedalGrid';
import { SearchField } from './SearchField';

const SEGMENTS = {
  country: {
    value: 'country',
    label: 'Countries',
    emptyHint: 'Create a trip from your photos, and each country on it earns a medal.',
  },
  city: {
    value: 'city',
    label: 'Cities',
    emptyHint: 'Each town or city where a trip stops earns a medal with its own skyline.',
  },
  landmark: {
    value: 'landmark',
    label: 'Landmarks',
    emptyHint: 'A trip with a photo taken at a famous place earns its medal.',
  },
} as const;

function MedalCollection({ medals }: { medals: MedalSummary[] }): ReactElement {
  const [kind, setKind] = useState<AwardKind>('country');
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = searchText?.trim() ?? '';
  const searchMedals = useMemo(() => createMedalSearch(medals), [medals]);
  const shownMedals = useMemo(
    () => (query ? searchMedals(query) : medals.filter(medal => medal.kind === kind)),
    [medals, kind, query, searchMedals],
  );
  const earnedCount = medals.filter(medal => medal.firstVisit).length;
  const isSearching = searchText !== null;
  useBackButton({ isEnabled: isSearching, onPress: () => setSearchText(null) });

  const header = (
    <ScreenHeader
      variant="tab"
      title="Awards"
      subtitle={earnedCount > 0 ? `${formatCount(earnedCount, 'medal')} earned` : 'No medals yet'}
      action={
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? 'Close search' : 'Search medals'}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
    />
  );
  return (
    <Screen isScrollable={false} header={header}>
      <View style={styles.section}>
        {isSearching ? (
          <SearchField value={searchText} onChange={setSearchText} />
        ) : (
          <SegmentedControl
            label="Kind of medal"
            options={Object.values(SEGMENTS)}
            value={kind}
            onChange={setKind}
          />
        )}
      </View>
      {shownMedals.length > 0 ? (
        <MedalGrid
          medals={shownMedals}
          filterKey={query || kind}
          emptyHint={query ? 'You have yet to earn any of these.' : SEGMENTS[kind].emptyHint}
          lockedNote={earnedCount > 0 ? 'near your trips first' : undefined}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.section}>
          <MessageCard
            icon={SearchX}
            title="No medals found"
            message="Check the spelling, or try the English name of the place or its country."
          />
        </ScrollView>
      )}
    </Screen>
  );
}

export function AwardsScreen(): ReactElement {
  const medalsQuery = useGetMedalsQuery(undefined, { skip: !useIsFocused() });
  const medals = useLastDefined(medalsQuery.data);
  if (!medals || medalsQuery.isError) {
    return (
      <Screen header={<ScreenHeader variant="tab" title="Awards" />}>
        <QueryFallback query={medalsQuery} skeletonHeights={[44, 320, 160]} />
      </Screen>
    );
  }
  return <MedalCollection medals={medals} />;
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
