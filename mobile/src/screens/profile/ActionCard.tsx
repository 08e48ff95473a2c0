import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { Tone } from '../../components/tones';
import { spacing } from '../../theme';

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
