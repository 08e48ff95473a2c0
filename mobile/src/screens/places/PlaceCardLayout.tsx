import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen, useBottomClearance } from '../../components/Screen';
import { Title } from '../../components/Title';
import type { Size } from '../../domain/map/plane';
import { useRootNavigation } from '../../navigation/routes';
import { MAX_COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';

const HERO_MARGIN = spacing.md;
const HERO_ASPECT_RATIO = 1.36;
const TOOLBAR_HEIGHT = 72;
const FADE_DISTANCE = 24;

interface PlaceCardLayoutProps {
  overline: string;
  title: string;
  /** A button in the top right corner. */
  action?: ReactNode;
  renderHero: (size: Size) => ReactNode;
  children: ReactNode;
}

/** The buttons float over the hero, and get a title bar once it has scrolled away. */
export function PlaceCardLayout(props: PlaceCardLayoutProps): ReactElement {
  const { overline, title, action, renderHero, children } = props;
  const styles = useStyles();
  const navigation = useRootNavigation();
  const paddingBottom = useBottomClearance();
  const width = useWindowDimensions().width - 2 * HERO_MARGIN;
  const heroSize = { width, height: Math.round(width / HERO_ASPECT_RATIO) };
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const fadeEndOffset = heroSize.height - TOOLBAR_HEIGHT;
  const titleBarStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [fadeEndOffset - FADE_DISTANCE, fadeEndOffset],
      [0, 1],
      'clamp',
    ),
  }));
  return (
    <Screen isScrollable={false}>
      <View style={styles.toolbar}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.titleBar, titleBarStyle]}>
          <AppText
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </AppText>
        </Animated.View>
        <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
        {action}
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={[styles.hero, heroSize]}>{renderHero(heroSize)}</View>
        <View style={styles.heading}>
          <AppText variant="mono" color="accentText">
            {overline}
          </AppText>
          <Title variant="largeTitle">{title}</Title>
        </View>
        {children}
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: HERO_MARGIN + 10,
    pointerEvents: 'box-none',
  },
  titleBar: {
    justifyContent: 'center',
    paddingHorizontal: 78,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  content: { gap: 14, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  hero: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    boxShadow: `0 0 0 1px ${colors.border}`,
    backgroundColor: colors.background,
  },
  heading: {
    gap: spacing.xs,
    paddingTop: 6,
    paddingHorizontal: spacing.xs,
  },
}));
