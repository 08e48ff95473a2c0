import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attribution } from '../../api/schema';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../hooks/useOpenLink';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';

export function SourceCredits({ attributions }: { attributions: Attribution[] }): ReactElement {
  const openLink = useOpenLink();
  return (
    <View style={styles.credits}>
      {attributions.map(({ name, license, url }) => (
        <Touchable key={name} role="link" onPress={() => openLink(url)} style={styles.credit}>
          <AppText variant="smallLabel" color="textSecondary">
            {name}
          </AppText>
          <AppText variant="mono" color="textMuted" style={styles.license}>
            {license}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { flexDirection: 'row', flexWrap: 'wrap' },
  credit: {
    flexGrow: 1,
    flexBasis: '50%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  license: { fontSize: 11 },
});
