import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { RouteIllustration } from './RouteIllustration';

interface EmptyStateProps {
  /** Drawn at the center of the illustration. */
  icon: IconGlyph;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <RouteIllustration icon={icon} />
      <View style={styles.text}>
        <AppText role="heading" variant="figure" align="center" style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  text: { gap: spacing.sm, paddingHorizontal: spacing.md },
  title: { fontSize: 22, lineHeight: 28 },
  actions: { gap: 10, paddingHorizontal: spacing.md },
});
