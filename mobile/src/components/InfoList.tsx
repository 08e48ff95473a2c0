import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';

export interface InfoItem {
  icon: IconGlyph;
  title: string;
  text: string;
}

/** A card of rows that inform and cannot be tapped. */
export function InfoList({ items }: { items: InfoItem[] }): ReactElement {
  return (
    <ListGroup>
      {items.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="footnote" color="textMuted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 11 },
  text: { flex: 1, gap: 2 },
});
