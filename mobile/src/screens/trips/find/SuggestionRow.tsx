import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AssetImage } from '../../../components/AssetImage';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FlagRow } from '../../../components/FlagRow';
import { formatCount, formatDateRange } from '../../../domain/format';
import type { SuggestedTrip } from '../../../domain/suggestions/suggestedTrip';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { DismissButton } from './DismissButton';

interface SuggestionRowProps {
  suggestion: SuggestedTrip;
  isAdding: boolean;
  isDisabled: boolean;
  onAdd: () => void;
}

export function SuggestionRow({
  suggestion,
  isAdding,
  isDisabled,
  onAdd,
}: SuggestionRowProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <Card isPadded={false} style={[styles.card, !isStacked && styles.row]}>
      <View style={[styles.cover, isStacked ? styles.stackedCover : styles.inlineCover]}>
        <AssetImage uri={suggestion.coverUri} style={StyleSheet.absoluteFill} />
        <FlagRow countryCodes={suggestion.countryCodes} size={18} />
      </View>
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        <View style={styles.row}>
          <View style={styles.heading}>
            <AppText variant="heading" numberOfLines={2}>
              {suggestion.title}
            </AppText>
            <AppText variant="mono" color="textMuted">
              {formatDateRange(suggestion)}
            </AppText>
          </View>
          {!isDisabled && <DismissButton suggestion={suggestion} />}
        </View>
        <View style={[styles.row, styles.footer]}>
          <AppText variant="mono" color="accentText" style={styles.photoCount}>
            {formatCount(suggestion.photoCount, 'photo')}
          </AppText>
          <Button
            label="Add"
            accessibilityLabel={`Add ${suggestion.title}`}
            variant="tonal"
            size="compact"
            isLoading={isAdding}
            isDisabled={isDisabled && !isAdding}
            onPress={onAdd}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  cover: { padding: 10, overflow: 'hidden' },
  inlineCover: { width: '38%' },
  stackedCover: { height: 140 },
  content: { gap: spacing.xs, paddingLeft: 14 },
  inlineContent: { flex: 1 },
  row: { flexDirection: 'row' },
  heading: { flex: 1, gap: 2, paddingTop: spacing.md },
  footer: { alignItems: 'center', paddingRight: spacing.md, paddingBottom: spacing.md },
  photoCount: { flex: 1 },
});
