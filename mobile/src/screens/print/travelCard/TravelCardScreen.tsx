import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TravelCardDraft } from '../../../domain/print/travelCardLayout';
import type { StackScreenProps } from '../../../navigation/routes';
import { useGetTravelCardDraftQuery } from '../../../store/printApi';
import { radii, shadows } from '../../../theme';
import { ProGate } from '../../pro/ProGate';
import { TripQueryLoader } from '../TripQueryLoader';
import { TravelCard } from './TravelCard';
import { TRAVEL_CARD_TITLE, TravelCardExporter } from './TravelCardExporter';

function GatedTravelCard({ draft }: { draft: TravelCardDraft }): ReactElement {
  const { layout } = draft;
  const { countryCodes } = draft.trip;
  return (
    <ProGate
      title={TRAVEL_CARD_TITLE}
      headline="The whole trip in one picture"
      message="Pro sums up your route, countries, cities and days on a card to keep or share."
      illustration={
        <TravelCard layout={layout} countryCodes={countryCodes} width={168} style={styles.sample} />
      }>
      <TravelCardExporter {...draft} />
    </ProGate>
  );
}

export function TravelCardScreen({ route }: StackScreenProps<'TravelCard'>): ReactElement {
  const { tripId } = route.params;
  const query = useGetTravelCardDraftQuery(tripId);
  return (
    <TripQueryLoader
      tripId={tripId}
      title={TRAVEL_CARD_TITLE}
      query={query}
      skeletonHeights={[600, 52]}>
      {draft => <GatedTravelCard draft={draft} />}
    </TripQueryLoader>
  );
}

const styles = StyleSheet.create({
  sample: {
    borderRadius: radii.input,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-5deg' }],
  },
});
