import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatNumber } from '../domain/format';
import { MIN_TOUCH_TARGET, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface LabelledProgressProps {
  label: string;
  completedCount: number;
  /** Without it, and until the first step completes, a spinner replaces the bar. */
  totalCount?: number;
  /** For counts that mean nothing to the traveller, such as bytes. */
  showsPercentage?: boolean;
}

export function LabelledProgress({
  label,
  completedCount,
  totalCount = 0,
  showsPercentage = false,
}: LabelledProgressProps): ReactElement {
  const { colors } = useTheme();
  const hasBar = totalCount > 0 && completedCount > 0;
  const countText = `${formatNumber(completedCount)} ${hasBar ? `of ${formatNumber(totalCount)}` : 'so far'}`;
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        {!hasBar && <ActivityIndicator aria-hidden size="small" color={colors.accent} />}
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {completedCount > 0 && (
          <AppText variant="mono" color="textMuted">
            {showsPercentage ? `${Math.floor((100 * completedCount) / totalCount)}%` : countText}
          </AppText>
        )}
      </View>
      {hasBar && (
        <ProgressBar label={label} completedCount={completedCount} totalCount={totalCount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
