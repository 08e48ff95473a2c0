import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconGlyph;
  label: string;
  description?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  isDestructive?: boolean;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function ListRow({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  hasChevron = true,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        <View style={[styles.text, !isStacked && styles.inlineText]}>
          <AppText variant="bodyStrong" color={isDestructive ? 'dangerText' : 'textPrimary'}>
            {label}
          </AppText>
          {description !== undefined && (
            <AppText variant="footnote" color="textMuted">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="mono" color="textMuted" style={!isStacked && styles.inlineValue}>
            {value}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon glyph={ChevronRight} size={18} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { gap: 2 },
  inlineText: { flex: 1 },
  inlineValue: { maxWidth: '60%', textAlign: 'right' },
});
