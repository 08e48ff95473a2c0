import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="mono" color="textMuted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.xs,
    marginBottom: -6,
    paddingHorizontal: spacing.xs,
    textTransform: 'lowercase',
  },
});
