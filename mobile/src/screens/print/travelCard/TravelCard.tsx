import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Flag } from '../../../components/Flag';
import type { PrintPage } from '../../../domain/print/printPage';
import { TRAVEL_CARD_MARGIN } from '../../../domain/print/travelCardLayout';
import { travelCardColors } from '../../../theme/printColors';
import { PagePreview } from '../preview/PagePreview';

const MAX_LARGE_FLAG_COUNT = 9;
const LARGE_FLAG_SIZE = 30;
const SMALL_FLAG_SIZE = 18;
const FLAG_GAP = 5;

export interface TravelCardProps {
  layout: PrintPage;
  countryCodes: string[];
  width: number;
  style?: StyleProp<ViewStyle>;
}

export function TravelCard({ layout, countryCodes, width, style }: TravelCardProps): ReactElement {
  const scale = width / layout.width;
  const flagSize = countryCodes.length > MAX_LARGE_FLAG_COUNT ? SMALL_FLAG_SIZE : LARGE_FLAG_SIZE;
  return (
    <View aria-hidden style={[styles.card, style]}>
      <PagePreview page={layout} width={width} style={styles.page} />
      <View style={[styles.flags, { padding: TRAVEL_CARD_MARGIN * scale, gap: FLAG_GAP * scale }]}>
        {countryCodes.map(countryCode => (
          <Flag key={countryCode} countryCode={countryCode} size={flagSize * scale} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  page: { backgroundColor: travelCardColors.background },
  flags: { position: 'absolute', width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
});
