import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RouteSketch } from '../../components/RouteSketch';
import { Touchable } from '../../components/Touchable';
import type { BlogPhoto } from '../../domain/blog/blogPage';
import { formatDate, formatLocalTime } from '../../domain/format';
import { formatStopLocation } from '../../domain/placeCard/formatStopLocation';
import { toLocalDate } from '../../domain/time';
import type { TripDetail } from '../../domain/trips/tripSummary';
import { createStopDay } from '../../domain/weather/weather';
import { useRootNavigation } from '../../navigation/routes';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../theme';
import { type BlogLayout, CARD_PADDING } from './useBlogLayout';
import { useMiniMapRoute } from './useMiniMapRoute';
import { WeatherChip } from './WeatherChip';

function PlaceHeading({ photo }: { photo: BlogPhoto }): ReactElement {
  const { stop, takenAt, utcOffsetMinutes } = photo;
  const styles = useStyles();
  const navigation = useRootNavigation();
  const location = formatStopLocation(stop);
  const date = formatDate(toLocalDate(takenAt, utcOffsetMinutes), 'EEE d MMM yyyy');
  const hasPlaceCard = stop.placeId !== null;
  return (
    <Touchable
      accessibilityHint="Opens the place card"
      disabled={!hasPlaceCard}
      onPress={() => navigation.navigate('PlaceCard', { stopId: stop.id })}
      style={styles.heading}>
      {location !== '' && (
        <AppText variant="mono" color="accentText" numberOfLines={1}>
          {location}
        </AppText>
      )}
      <View style={styles.nameRow}>
        <AppText variant="figure" numberOfLines={2} style={styles.shrinking}>
          {stop.name}
        </AppText>
        {hasPlaceCard && <Icon glyph={ChevronRight} size={18} />}
      </View>
      <AppText variant="mono" color="textMuted">
        {date} · {formatLocalTime(takenAt, utcOffsetMinutes)}
      </AppText>
    </Touchable>
  );
}

interface PhotoDetailsProps extends TripDetail {
  photo: BlogPhoto;
  layout: BlogLayout;
  isScrubbing: boolean;
  onEditCaption: () => void;
}

export function PhotoDetails(props: PhotoDetailsProps): ReactElement {
  const { trip, stops, photo, layout, isScrubbing, onEditCaption } = props;
  const styles = useStyles();
  const { points, activeIndex } = useMiniMapRoute(stops, photo.stopId);
  const date = toLocalDate(photo.takenAt, photo.utcOffsetMinutes);
  const hasCaption = photo.caption !== '';
  // Scrubbing would request the weather of every stop that it passes.
  const hasWeather = layout.hasWeatherRow && !photo.stop.inTransit && !isScrubbing;
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View style={[styles.text, !layout.hasWeatherRow && styles.centered]}>
          <PlaceHeading photo={photo} />
          {hasWeather && <WeatherChip stopDay={createStopDay(photo.stop, date)} />}
        </View>
        <View style={styles.miniMap}>
          <RouteSketch
            points={points}
            activeIndex={activeIndex}
            countryCodes={trip.countryCodes}
            width={layout.miniMapSize}
            height={layout.miniMapSize}
          />
        </View>
      </View>
      <Touchable
        accessibilityHint="Edits the caption"
        onPress={onEditCaption}
        style={styles.caption}>
        {!hasCaption && <Icon glyph={Pencil} size={15} color="textMuted" />}
        <AppText
          color={hasCaption ? 'textPrimary' : 'textMuted'}
          numberOfLines={layout.maxCaptionLineCount}
          style={styles.shrinking}>
          {hasCaption ? photo.caption : 'Add a caption'}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingTop: CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
    borderWidth: 1,
    borderRadius: radii.card + spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  summary: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
  centered: { justifyContent: 'center' },
  heading: { minHeight: MIN_TOUCH_TARGET, gap: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrinking: { flexShrink: 1 },
  miniMap: { alignSelf: 'flex-start', overflow: 'hidden', borderRadius: radii.input },
  caption: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 9,
    paddingBottom: 13,
  },
}));
