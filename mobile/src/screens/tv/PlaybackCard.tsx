import Slider from '@react-native-community/slider';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { MAX_SECONDS_PER_SLIDE, MIN_SECONDS_PER_SLIDE } from '../../domain/tv/limits';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';

export const PlaybackCard = memo(function PlaybackCard(): ReactElement {
  const { colors } = useTheme();
  const { secondsPerSlide, isAutoplayEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  // The slider keeps its own position. A `value` that follows a drag makes the thumb stutter.
  const [initialSeconds] = useState(secondsPerSlide);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.labelRow}>
        <AppText variant="bodyStrong" style={styles.label}>
          Seconds per slide
        </AppText>
        <AppText variant="mono" color="textMuted">
          {secondsPerSlide} s
        </AppText>
      </View>
      <Slider
        accessibilityLabel="Seconds per slide"
        accessibilityValue={{ text: `${secondsPerSlide} seconds` }}
        aria-valuemin={MIN_SECONDS_PER_SLIDE}
        aria-valuemax={MAX_SECONDS_PER_SLIDE}
        aria-valuenow={secondsPerSlide}
        aria-valuetext={`${secondsPerSlide} seconds`}
        minimumValue={MIN_SECONDS_PER_SLIDE}
        maximumValue={MAX_SECONDS_PER_SLIDE}
        step={1}
        value={initialSeconds}
        tapToSeek
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        onValueChange={seconds => updateSettings({ secondsPerSlide: seconds })}
        style={styles.slider}
      />
      <SwitchRow
        label="Autoplay"
        value={isAutoplayEnabled}
        onChange={value => updateSettings({ isAutoplayEnabled: value })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_TARGET },
});
