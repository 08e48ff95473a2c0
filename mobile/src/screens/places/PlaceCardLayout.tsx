import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen, useBottomClearance } from '../../components/Screen';
import { Title } from '../../components/Title';
import type { Size } from '../../domain/map/plane';
import { useRootNavigation } from '../../navigation/routes';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

const HERO_MARGIN = spacing.md;
const HERO_ASPECT_RATIO = 1.36;
const TOOLBAR_INSET = 10;

interface PlaceCardLayoutProps {
  overline: string;
  title: string;
  /** A button in the top right corner. */
  action?: ReactNode;
  renderHero: (size: Size) => ReactNode;
  children: ReactNode;
}

export function PlaceCardLayout(props: PlaceCardLayoutProps): ReactElement {
  const { overline, title, action, renderHero, children } = props;
  const styles = useStyles();
  const navigation = useRootNavigation();
  const paddingBottom = useBottomClearance();
  const width = useWindowDimensions().width - 2 * HERO_MARGIN;
  const heroSize = { width, height: Math.round(width / HERO_ASPECT_RATIO) };
  return (
    <Screen isScrollable={false}>
      <View style={styles.toolbar}>
        <IconButton
          icon={ArrowLeft}
          label="Back"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
        {action}
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={[styles.hero, heroSize]}>{renderHero(heroSize)}</View>
        <View style={styles.heading}>
          <AppText variant="mono" color="accentText">
            {overline}
          </AppText>
          <Title variant="largeTitle">{title}</Title>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    position: 'absolute',
    top: spacing.sm + TOOLBAR_INSET,
    left: HERO_MARGIN + TOOLBAR_INSET,
    right: HERO_MARGIN + TOOLBAR_INSET,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  backButton: { borderWidth: 1, borderColor: colors.border, boxShadow: shadows.floating },
  content: { gap: 14, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  hero: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  heading: {
    gap: spacing.xs,
    marginBottom: -spacing.xs,
    paddingTop: 6,
    paddingHorizontal: spacing.xs,
  },
}));
