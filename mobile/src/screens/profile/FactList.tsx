import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { spacing } from '../../theme';

export interface Fact {
  icon: IconGlyph;
  title: string;
  text: string;
}

/** A card of rows that inform and cannot be tapped. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <ListGroup>
      {facts.map(({ icon, title, text }) => (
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
