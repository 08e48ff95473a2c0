import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_TARGET } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface PlainIconButtonProps {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An `IconButton` without a background, for use inside a card or a field. */
export function PlainIconButton(props: PlainIconButtonProps): ReactElement {
  const { icon, label, color = 'textMuted', isDisabled = false, onPress, style } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}>
      <View style={isDisabled && styles.disabled}>
        <Icon glyph={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
