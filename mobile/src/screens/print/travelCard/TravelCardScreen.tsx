import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { BaseMapData } from '../../../domain/map/baseMapFormat';
import type { PrintSource } from '../../../domain/print/printPhoto';
import { layOutTravelCard } from '../../../domain/print/travelCardLayout';
import type { StackScreenProps } from '../../../navigation/routes';
import { radii, shadows } from '../../../theme';
import { ProGate } from '../../pro/ProGate';
import { PrintSourceLoader } from '../PrintSourceLoader';
import { TravelCard } from './TravelCard';
import { TRAVEL_CARD_TITLE, TravelCardExporter } from './TravelCardExporter';

interface GatedTravelCardProps {
  source: PrintSource;
  baseMap: BaseMapData;
}

function GatedTravelCard({ source, baseMap }: GatedTravelCardProps): ReactElement {
  const layout = useMemo(() => layOutTravelCard(source, baseMap), [source, baseMap]);
  const { countryCodes } = source.trip;
  return (
    <ProGate
      title={TRAVEL_CARD_TITLE}
      headline="The whole trip in one picture"
      message="Pro sums up your route, countries, cities and days on a card to keep or share."
      illustration={
        <TravelCard layout={layout} countryCodes={countryCodes} width={168} style={styles.sample} />
      }>
      <TravelCardExporter detail={source} layout={layout} />
    </ProGate>
  );
}

export function TravelCardScreen({ route }: StackScreenProps<'TravelCard'>): ReactElement {
  return (
    <PrintSourceLoader tripId={route.params.tripId} title={TRAVEL_CARD_TITLE}>
      {(source, baseMap) => <GatedTravelCard source={source} baseMap={baseMap} />}
    </PrintSourceLoader>
  );
}

const styles = StyleSheet.create({
  sample: {
    borderRadius: radii.input,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-5deg' }],
  },
});
