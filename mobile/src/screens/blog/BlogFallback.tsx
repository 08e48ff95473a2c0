import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useRootNavigation } from '../../navigation/routes';
import type { ServiceError } from '../../store/serviceError';
import { createThemedStyles, spacing } from '../../theme';
import { CARD_MARGIN, HEADER_HEIGHT } from './useBlogLayout';

/** Has the blog's own layout, so that nothing moves when the first photo arrives. */
export function BlogSkeleton(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, CARD_MARGIN) };
  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.header}>
        <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
      </View>
      <View style={styles.photo}>
        <Skeleton height="100%" />
      </View>
      <Skeleton height={140} />
    </View>
  );
}

interface BlogFallbackProps {
  query: { error?: Partial<ServiceError>; refetch: () => unknown };
}

export function BlogFallback({ query }: BlogFallbackProps): ReactElement {
  if (!query.error) {
    return <BlogSkeleton />;
  }
  return (
    <Screen header={<ScreenHeader title="Blog" variant="modal" />}>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, paddingHorizontal: CARD_MARGIN, backgroundColor: colors.scrim },
  header: { height: HEADER_HEIGHT, justifyContent: 'flex-end', paddingBottom: spacing.sm },
  photo: { flex: 1, marginBottom: CARD_MARGIN, opacity: 0.5 },
}));
