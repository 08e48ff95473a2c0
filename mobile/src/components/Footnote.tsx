import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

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
