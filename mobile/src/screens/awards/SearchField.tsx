import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
} from '../../theme';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon glyph={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label="Search medals"
        placeholder="Country, city or landmark"
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    // Unlike a border, it leaves the field as high as the control that it replaces.
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
