import { range } from 'es-toolkit';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../theme';

const PAGE_GAP = spacing.sm;
const MIN_DRAG_DISTANCE = 10;
/** A swipe counts as if the finger had kept its speed for this long. */
const MOMENTUM_SECONDS = 0.3;
/** The share of a page that a swipe must cover to turn it. */
const MIN_SWIPE_RATIO = 0.3;
const SLIDE_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };

interface PageProps {
  index: number;
  isCurrent: boolean;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  stride: number;
  children: ReactNode;
}

function Page({ index, isCurrent, position, stride, children }: PageProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, slideStyle]}>
      {children}
    </Animated.View>
  );
}

interface PagerProps {
  index: number;
  pageCount: number;
  width: number;
  isSwipeEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (index: number) => ReactNode;
}

/** Fills its parent. It mounts the current page and its neighbours, whatever `pageCount` is. */
export function Pager(props: PagerProps): ReactElement {
  const { index, pageCount, width, isSwipeEnabled = true, onIndexChange, renderPage } = props;
  const stride = width + PAGE_GAP;
  const position = useSharedValue(index);
  const dragStartPosition = useSharedValue(index);
  // After a swipe, this is ahead of `index` until React has rendered.
  const targetIndex = useSharedValue(index);

  useLayoutEffect(() => {
    const distance = Math.abs(index - targetIndex.get());
    if (distance > 0) {
      targetIndex.set(index);
      position.set(distance === 1 ? withTiming(index, SLIDE_ANIMATION) : index);
    }
  }, [index, position, targetIndex]);

  const swipe = usePanGesture({
    enabled: isSwipeEnabled,
    maxPointers: 1,
    activeOffsetX: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    onActivate: () => {
      'worklet';
      dragStartPosition.set(position.get());
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(clamp(dragStartPosition.get() - translationX / stride, 0, pageCount - 1));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const swipeRatio = -(translationX + velocityX * MOMENTUM_SECONDS) / stride;
      const step = canceled || Math.abs(swipeRatio) < MIN_SWIPE_RATIO ? 0 : Math.sign(swipeRatio);
      const nextIndex = clamp(targetIndex.get() + step, 0, pageCount - 1);
      targetIndex.set(nextIndex);
      position.set(withTiming(nextIndex, SLIDE_ANIMATION));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.pager}>
        {range(Math.max(0, index - 1), Math.min(pageCount, index + 2)).map(pageIndex => (
          <Page
            key={pageIndex}
            index={pageIndex}
            isCurrent={pageIndex === index}
            position={position}
            stride={stride}>
            {renderPage(pageIndex)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
