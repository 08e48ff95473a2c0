import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../hooks/useOpenLink';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';

const COLLAPSED_LINE_COUNT = 3;
/** A longer summary exceeds `COLLAPSED_LINE_COUNT` on every phone. */
const MAX_SHORT_SUMMARY_LENGTH = 190;

interface ArticleSummaryProps {
  /** Set when the article is about something near the place. */
  nearbyTitle: string | null;
  summary: string;
  url: string | null;
}

export function ArticleSummary({ nearbyTitle, summary, url }: ArticleSummaryProps): ReactElement {
  const openLink = useOpenLink();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = summary.length > MAX_SHORT_SUMMARY_LENGTH;

  return (
    <View style={styles.article}>
      {nearbyTitle !== null && (
        <AppText role="heading" variant="heading" style={styles.title}>
          Nearby: {nearbyTitle}
        </AppText>
      )}
      <AppText
        color="textSecondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {summary}
      </AppText>
      <View style={styles.links}>
        {url !== null && (
          <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
            <AppText variant="bodyStrong" color="accentText">
              Read on Wikipedia
            </AppText>
            <Icon glyph={ArrowUpRight} size={16} color="accentText" />
          </Touchable>
        )}
        {isLong && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.link}>
            <AppText variant="bodyStrong" color="textSecondary">
              {isExpanded ? 'Less' : 'More'}
            </AppText>
            <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size={16} color="textSecondary" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: spacing.xs },
  title: { marginBottom: spacing.xs },
  links: {
    flexDirection: 'row',
    // On two lines, More stays next to the text that it expands.
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
