import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import {
  createThemedStyles,
  durationsMs,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const BAR_HEIGHT = 56;
const TAB_WIDTH = 52;
const SELECTED_TAB_WIDTH = 108;

interface TabProps {
  label: string;
  icon: IconGlyph;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, isSelected, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const width = useDerivedValue(() =>
    withTiming(isSelected ? SELECTED_TAB_WIDTH : TAB_WIDTH, { duration: durationsMs.tabIndicator }),
  );
  const widthStyle = useAnimatedStyle(() => ({ width: width.get() }));
  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress}>
      <Animated.View style={[styles.tab, isSelected && styles.selectedTab, widthStyle]}>
        <Icon glyph={icon} color={isSelected ? 'onAccent' : 'textMuted'} />
        {isSelected && (
          <AppText
            variant="bodyStrong"
            color="onAccent"
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        )}
      </Animated.View>
    </Touchable>
  );
}

interface FloatingTabBarProps extends BottomTabBarProps {
  iconsByRouteName: Record<string, IconGlyph>;
}

export function FloatingTabBar({
  state,
  navigation,
  insets,
  iconsByRouteName,
}: FloatingTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { height: BAR_HEIGHT + Math.max(insets.bottom, spacing.lg) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            label={route.name}
            icon={iconsByRouteName[route.name]}
            isSelected={index === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.accent },
}));
