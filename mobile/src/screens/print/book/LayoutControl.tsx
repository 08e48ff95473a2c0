import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import MapIcon from 'lucide-react-native/icons/map';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconGlyph } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { PageLayout } from '../../../domain/records';
import { MAX_COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../../theme';

const LAYOUT_OPTIONS: { layout: PageLayout; label: string; icon: IconGlyph }[] = [
  { layout: 'one', label: '1 photo', icon: Square },
  { layout: 'two', label: '2 photos', icon: Rows2 },
  { layout: 'four', label: '4 photos', icon: Grid2x2 },
  { layout: 'map', label: 'Map', icon: MapIcon },
];

interface LayoutControlProps {
  value: PageLayout;
  onChange: (layout: PageLayout) => void;
}

export function LayoutControl({ value, onChange }: LayoutControlProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Layout" style={styles.row}>
      {LAYOUT_OPTIONS.map(({ layout, label, icon }) => {
        const isSelected = layout === value;
        const color = isSelected ? 'accentText' : 'textPrimary';
        return (
          <Touchable
            key={layout}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(layout)}
            style={[styles.option, isSelected && styles.selectedOption]}>
            <Icon glyph={icon} size={22} color={color} />
            <AppText
              variant="label"
              align="center"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 9,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { backgroundColor: colors.accentSurface },
}));
