import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface ActionCardProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  /** The controls under the text. */
  children?: ReactNode;
}

export function ActionCard({
  icon,
  tone,
  title,
  message,
  children,
}: ActionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  heading: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
