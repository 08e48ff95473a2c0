import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface MessageCardProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty or failed state of one part of a screen. `EmptyState` is for a whole screen. */
export function MessageCard({
  icon,
  tone,
  title,
  message,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
});
