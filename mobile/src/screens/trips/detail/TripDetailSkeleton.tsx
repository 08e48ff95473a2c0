import { range } from 'es-toolkit';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { Skeleton } from '../../../components/Skeleton';
import { useRootNavigation } from '../../../navigation/routes';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { SheetBackground } from './SheetBackground';
import { useSheetHeights } from './sheetLayout';

export function TripDetailSkeleton(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const { restingHeight } = useSheetHeights();
  return (
    <View style={[styles.screen, { paddingTop }]}>
      <IconButton
        icon={ArrowLeft}
        label="Back"
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      <SheetBackground style={[styles.sheet, { height: restingHeight }]}>
        <Skeleton width="55%" height={26} />
        <Skeleton width="75%" height={12} />
        {range(4).map(index => (
          <Skeleton key={index} height={68} radius={radii.input} />
        ))}
      </SheetBackground>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.water,
  },
  backButton: { marginLeft: spacing.gutter },
  sheet: { gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: spacing.gutter },
}));
