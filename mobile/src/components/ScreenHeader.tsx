import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Title } from './Title';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title, a pushed screen a back button, and a modal task a close button. */
  variant?: 'tab' | 'pushed' | 'modal';
  action?: ReactNode;
  /** Replaces going back. */
  onClose?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'pushed',
  action,
  onClose,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const closeScreen = onClose ?? ((): void => navigation.goBack());
  return (
    <View style={styles.header}>
      {variant === 'pushed' && <IconButton icon={ArrowLeft} label="Back" onPress={closeScreen} />}
      {variant === 'modal' && <IconButton icon={X} label="Close" onPress={closeScreen} />}
      <View style={styles.text}>
        <Title variant={variant === 'tab' ? 'largeTitle' : 'title'} numberOfLines={2}>
          {title}
        </Title>
        {subtitle !== undefined && (
          <AppText
            variant="mono"
            color="textMuted"
            numberOfLines={variant === 'tab' ? 2 : 1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  text: { flex: 1 },
});
