import Slider from '@react-native-community/slider';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PlainIconButton } from '../../components/PlainIconButton';
import { formatNumber } from '../../domain/format';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../navigation/routes';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, useTheme } from '../../theme';
import { CARD_MARGIN } from './useBlogLayout';

const MAX_ONE_LINE_PHOTO_COUNT = 999;

interface BlogHeaderProps {
  index: number;
  photoCount: number;
  dayNumber: number;
  menu: ReactNode;
  onIndexChange: (index: number) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function BlogHeader(props: BlogHeaderProps): ReactElement {
  const { index, photoCount, dayNumber, menu, onIndexChange, onScrubbingChange } = props;
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const position = `${formatNumber(index + 1)} of ${formatNumber(photoCount)}`;
  const separator = useIsLargeText() || photoCount > MAX_ONE_LINE_PHOTO_COUNT ? '\n' : ' · ';
  return (
    <View style={[styles.header, { top: insets.top }]}>
      {photoCount > 1 && (
        // With a `step`, the slider would allocate an entry per photo on every render.
        <Slider
          accessibilityLabel="Position in the trip"
          accessibilityValue={{ text: position }}
          aria-valuemin={1}
          aria-valuemax={photoCount}
          aria-valuenow={index + 1}
          minimumValue={1}
          maximumValue={photoCount}
          value={index + 1}
          tapToSeek
          thumbSize={12}
          thumbTintColor={colors.onPhoto}
          minimumTrackTintColor={colors.onPhoto}
          maximumTrackTintColor={colors.textMuted}
          onSlidingStart={() => onScrubbingChange(true)}
          onValueChange={value => onIndexChange(Math.round(value) - 1)}
          onSlidingComplete={() => onScrubbingChange(false)}
          style={styles.scrubber}
        />
      )}
      <View style={styles.row}>
        <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
        <View style={styles.stepper}>
          <PlainIconButton
            icon={ChevronLeft}
            label="Previous photo"
            color="onPhoto"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <AppText
            aria-live="polite"
            variant="mono"
            color="onPhoto"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.counter}>
            {`day ${dayNumber}${separator}${position}`}
          </AppText>
          <PlainIconButton
            icon={ChevronRight}
            label="Next photo"
            color="onPhoto"
            isDisabled={index === photoCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
        <View style={styles.menu}>{menu}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: CARD_MARGIN,
    right: CARD_MARGIN,
    minHeight: 2 * MIN_TOUCH_TARGET,
    justifyContent: 'flex-end',
    marginTop: -10,
  },
  scrubber: { height: MIN_TOUCH_TARGET },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // A fixed width keeps the buttons under the finger while the counter grows.
  stepper: { width: 232, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  counter: { flex: 1, marginHorizontal: -8, pointerEvents: 'none' },
  menu: { width: MIN_TOUCH_TARGET },
});
