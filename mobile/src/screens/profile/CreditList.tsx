import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../theme';
import type { Credit } from './credits';

export function CreditList({ credits }: { credits: Credit[] }): ReactElement {
  const openLink = useOpenLink();
  return (
    <ListGroup>
      {credits.map(({ name, purpose, license, url }) => (
        <Touchable key={name} role="link" onPress={() => openLink(url)} style={styles.row}>
          <View style={styles.text}>
            <View style={styles.heading}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="mono" color="textMuted">
                {license}
              </AppText>
            </View>
            <AppText variant="footnote" color="textMuted">
              {purpose}
            </AppText>
          </View>
          <Icon glyph={ArrowUpRight} size={16} color="textMuted" />
        </Touchable>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
