import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RouteSketch } from '../../components/RouteSketch';
import { Touchable } from '../../components/Touchable';
import type { BlogPhoto } from '../../domain/blog/blogPage';
import { toLocalDate } from '../../domain/time';
import type { TripDetail } from '../../domain/trips/tripSummary';
import { createStopDay } from '../../domain/weather/weather';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { PlaceHeading } from './PlaceHeading';
import { type BlogLayout, CAPTION_PADDING, CARD_PADDING } from './useBlogLayout';
import { useMiniMapRoute } from './useMiniMapRoute';
import { WeatherChip } from './WeatherChip';

interface PhotoDetailsProps extends TripDetail {
  photo: BlogPhoto;
  layout: BlogLayout;
  isScrubbing: boolean;
  onEditCaption: () => void;
  onSummaryLayout: (event: LayoutChangeEvent) => void;
}

export function PhotoDetails(props: PhotoDetailsProps): ReactElement {
  const { trip, stops, photo, layout, isScrubbing, onEditCaption, onSummaryLayout } = props;
  const styles = useStyles();
  const { points, activeIndex } = useMiniMapRoute(stops, photo.stopId);
  const date = toLocalDate(photo.takenAt, photo.utcOffsetMinutes);
  const hasCaption = photo.caption !== '';
  // Scrubbing would request the weather of every stop that it passes.
  const hasWeather = layout.hasWeatherRow && !photo.stop.inTransit && !isScrubbing;
  return (
    <View style={styles.card}>
      <View onLayout={onSummaryLayout} style={styles.summary}>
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
          style={styles.captionText}>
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
  miniMap: { alignSelf: 'flex-start', overflow: 'hidden', borderRadius: radii.input },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    ...CAPTION_PADDING,
  },
  captionText: { flexShrink: 1 },
}));
