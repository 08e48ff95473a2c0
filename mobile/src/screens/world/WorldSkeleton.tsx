import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { createThemedStyles, radii, spacing } from '../../theme';
import { FloatingCard } from './FloatingCard';
import { MapOverlay } from './MapOverlay';

export function WorldSkeleton(): ReactElement {
  const styles = useStyles();

  function renderCard(contentHeight: number): ReactElement {
    return (
      <FloatingCard style={styles.card}>
        <Skeleton height={contentHeight} radius={radii.thumbnail} />
      </FloatingCard>
    );
  }

  return (
    <View style={styles.screen}>
      <MapOverlay header={renderCard(45)} footer={renderCard(60)} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.water },
  card: { marginBottom: spacing.sm, padding: 10 },
}));
