import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, radii } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface OverlayButtonProps {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A small translucent button over a photo, with a full-size touch target. */
export function OverlayButton({
  icon,
  label,
  isDisabled = false,
  onPress,
}: OverlayButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.circle, isDisabled && styles.disabled]}>
        <Icon glyph={icon} size={18} color="onPhoto" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { padding: 8, borderRadius: radii.pill, backgroundColor: colors.backdrop },
  disabled: { opacity: 0.4 },
}));
