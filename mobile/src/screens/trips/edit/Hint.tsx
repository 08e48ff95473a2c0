import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme';

/** Says what a tap on the photos below it does. */
export function Hint({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textMuted" style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});
