import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AssetImage } from '../../components/AssetImage';
import { PlainIconButton } from '../../components/PlainIconButton';
import { Touchable } from '../../components/Touchable';
import { listTripFacts, type WorldTrip } from '../../domain/world/worldOverview';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useRootNavigation } from '../../navigation/routes';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

export const CARD_HEIGHT = 82;
/** Three lines of text fit `CARD_HEIGHT` up to this scale. */
const MAX_CARD_FONT_SCALE = 1.3;

interface CarouselCardProps {
  trip: WorldTrip;
  onLocate: () => void;
}

export function CarouselCard({ trip, onLocate }: CarouselCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isCompactWidth = useIsCompactWidth();
  const facts = listTripFacts(trip);
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[trip.title, ...facts].join(', ')}
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        style={styles.link}>
        <AssetImage uri={trip.coverUri} style={styles.cover} />
        <View style={styles.text}>
          <AppText
            variant="heading"
            numberOfLines={isCompactWidth ? 1 : 2}
            maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
            {trip.title}
          </AppText>
          <AppText
            variant="mono"
            color="textMuted"
            numberOfLines={isCompactWidth ? 2 : 1}
            maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
            {facts.join(isCompactWidth ? '\n' : ' · ')}
          </AppText>
        </View>
      </Touchable>
      {trip.bounds && (
        <PlainIconButton
          icon={LocateFixed}
          label={`Show ${trip.title} on the map`}
          color="accentText"
          onPress={onLocate}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    height: CARD_HEIGHT,
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: 10 },
  cover: { width: 60, height: 60, borderRadius: radii.thumbnail },
  text: { flex: 1 },
}));
