import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AssetImage } from '../../../components/AssetImage';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Scrim } from '../../../components/Scrim';
import { formatDate, formatDistance, formatNumber } from '../../../domain/format';
import { getPathLengthMeters } from '../../../domain/geo/distance';
import { toLocalDate } from '../../../domain/time';
import { getDayNumber } from '../../../domain/trips/groupStopsByDay';
import type { TripDetail } from '../../../domain/trips/tripSummary';
import { useSettings } from '../../../hooks/useSettings';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../../../theme';
import type { Replay } from './useReplay';

const PHOTO_HEIGHT_RATIO = 0.23;

const PLAYBACK_BUTTONS = {
  playing: { icon: Pause, label: 'Pause' },
  paused: { icon: Play, label: 'Play' },
  finished: { icon: RotateCcw, label: 'Play again' },
};

export function ReplayCard({ trip, stops, replay }: TripDetail & { replay: Replay }): ReactElement {
  const { colors } = useTheme();
  const { distanceUnit } = useSettings();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const { stopIndex, status, togglePlayback, seekToStop } = replay;
  const stop = stops[stopIndex];
  const date = toLocalDate(stop.arrivedAt, stop.utcOffsetMinutes);
  const distanceMeters = useMemo(
    () => getPathLengthMeters(stops.slice(0, stopIndex + 1)),
    [stops, stopIndex],
  );
  const position = `${formatNumber(stop.number)} of ${formatNumber(stops.length)}`;

  function handleSliderChange(value: number): void {
    if (Math.round(value) !== stopIndex) {
      seekToStop(Math.round(value));
    }
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={[styles.photo, { minHeight: photoHeight }]}>
        <AssetImage
          uri={stop.previewPhotos.at(0)?.uri ?? null}
          placeholderIconSize={32}
          style={StyleSheet.absoluteFill}
        />
        <Scrim height="85%" />
        <AppText variant="mono" color="onPhoto" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {`day ${getDayNumber(trip.startDate, date)} · ${formatDate(date, 'EEE d MMM').toLowerCase()}`}
        </AppText>
        <AppText
          role="heading"
          aria-live="polite"
          variant="title"
          color="onPhoto"
          numberOfLines={2}>
          {stop.name}
        </AppText>
      </View>
      <Slider
        accessibilityLabel="Position on the route"
        accessibilityValue={{ text: position }}
        aria-valuemin={0}
        aria-valuemax={stops.length - 1}
        aria-valuenow={stopIndex}
        maximumValue={stops.length - 1}
        value={stopIndex}
        tapToSeek
        thumbSize={12}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        onValueChange={handleSliderChange}
        style={styles.slider}
      />
      <View style={styles.controls}>
        <View style={styles.totals}>
          <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatDistance(distanceMeters, distanceUnit)}
          </AppText>
          <AppText variant="mono" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {position}
          </AppText>
        </View>
        <IconButton
          icon={SkipBack}
          label="Previous stop"
          tone="accent"
          isDisabled={stopIndex === 0}
          onPress={() => seekToStop(stopIndex - 1)}
        />
        <IconButton {...PLAYBACK_BUTTONS[status]} tone="primary" onPress={togglePlayback} />
        <IconButton
          icon={SkipForward}
          label="Next stop"
          tone="accent"
          isDisabled={stopIndex === stops.length - 1}
          onPress={() => seekToStop(stopIndex + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet, boxShadow: shadows.floating },
  photo: { justifyContent: 'flex-end', paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  slider: { height: MIN_TOUCH_TARGET, marginHorizontal: 14, marginBottom: -6 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 14,
    paddingTop: 0,
    paddingLeft: spacing.gutter,
  },
  totals: { flex: 1 },
});
