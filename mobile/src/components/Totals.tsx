import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../domain/format';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';

export interface Total {
  value: number;
  label: string;
}

/** A row of figures, each above its label. */
export function Totals({ totals }: { totals: Total[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {totals.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.cell, index > 0 && styles.divided]}>
          <AppText
            variant="figure"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            adjustsFontSizeToFit>
            {formatNumber(value)}
          </AppText>
          <AppText
            variant="mono"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            adjustsFontSizeToFit>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.md },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
