import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../hooks/useOpenLink';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';

interface ArticleSummaryProps {
  /** Set when the article is about something near the place. */
  nearbyTitle: string | null;
  summary: string;
  url: string | null;
}

export function ArticleSummary({ nearbyTitle, summary, url }: ArticleSummaryProps): ReactElement {
  const openLink = useOpenLink();
  return (
    <View style={styles.article}>
      {nearbyTitle !== null && (
        <AppText role="heading" variant="heading" style={styles.title}>
          Nearby: {nearbyTitle}
        </AppText>
      )}
      <AppText color="textSecondary" selectable>
        {summary}
      </AppText>
      {url !== null && (
        <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
          <AppText variant="bodyStrong" color="accentText">
            Read on Wikipedia
          </AppText>
          <Icon glyph={ArrowUpRight} size={16} color="accentText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: spacing.xs },
  title: { marginBottom: spacing.xs },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
