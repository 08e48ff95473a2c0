import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Title } from '../../components/Title';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useIsPro } from '../../hooks/useIsPro';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRootNavigation } from '../../navigation/routes';
import { createThemedStyles, radii, spacing } from '../../theme';
import { EnterCodeButton } from './EnterCodeButton';
import { UnconfirmedProBanner } from './UnconfirmedProBanner';

const CANVAS_SIZE = 350;

interface ProLockProps {
  /** The header's title: the name of the feature. */
  title: string;
  headline: string;
  message: string;
  /** Centered on a canvas of 350 by 350 points, which is scaled to the room that the screen has. */
  illustration: ReactNode;
}

function ProLock({ title, headline, message, illustration }: ProLockProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const titleVariant = useIsCompactWidth() ? 'title' : 'largeTitle';
  const { size, onLayout } = useLayoutSize();
  const scale = size ? Math.min(size.width, size.height) / CANVAS_SIZE : 1;

  const footer = (
    <>
      <EnterCodeButton />
      <Button
        label="See all that Pro adds"
        variant="text"
        onPress={() => navigation.navigate('Pro')}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <UnconfirmedProBanner />
      <View aria-hidden onLayout={onLayout} style={styles.panel}>
        {size && <View style={[styles.canvas, { transform: [{ scale }] }]}>{illustration}</View>}
      </View>
      <View style={styles.text}>
        <Chip label="Pro" icon={Lock} />
        <Title variant={titleVariant}>{headline}</Title>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </Screen>
  );
}

/** Renders `children` with Pro, and else the lock screen in their position. */
export function ProGate({
  children,
  ...lockProps
}: ProLockProps & { children: ReactNode }): ReactNode {
  return useIsPro() ? children : <ProLock {...lockProps} />;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
  canvas: {
    position: 'absolute',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { gap: 10, padding: spacing.xs },
}));
