import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';

/** A remark under a card. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="footnote" color="textMuted" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
