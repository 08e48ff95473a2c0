import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { BlogPhoto } from '../../domain/blog/blogPage';
import { formatDate, formatLocalTime } from '../../domain/format';
import { formatStopLocation } from '../../domain/placeCard/formatStopLocation';
import { toLocalDate } from '../../domain/time';
import { useRootNavigation } from '../../navigation/routes';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET } from '../../theme';

export function PlaceHeading({ photo }: { photo: BlogPhoto }): ReactElement {
  const { stop, takenAt, utcOffsetMinutes } = photo;
  const navigation = useRootNavigation();
  const location = formatStopLocation(stop);
  const date = formatDate(toLocalDate(takenAt, utcOffsetMinutes), 'EEE d MMM yyyy');
  const hasPlaceCard = stop.placeId !== null;
  return (
    <Touchable
      accessibilityHint={hasPlaceCard ? 'Opens the place card' : undefined}
      disabled={!hasPlaceCard}
      onPress={() => navigation.navigate('PlaceCard', { stopId: stop.id })}
      style={styles.heading}>
      {location !== '' && (
        <AppText
          variant="mono"
          color="accentText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {location}
        </AppText>
      )}
      <View style={styles.nameRow}>
        <AppText
          variant="figure"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.name}>
          {stop.name}
        </AppText>
        {hasPlaceCard && <Icon glyph={ChevronRight} size={18} />}
      </View>
      <AppText variant="mono" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {date} · {formatLocalTime(takenAt, utcOffsetMinutes)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_TARGET, gap: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
