import {
  type ScrollEventsHandlersHookType,
  useScrollEventsHandlersDefault,
} from '@gorhom/bottom-sheet';
import { useSharedValue } from 'react-native-reanimated';

/**
 * Unless the sheet is fully open, its default handlers revert every scroll on a phone, including
 * one by `scrollToIndex`. These revert only the scroll of a drag, which moves the sheet instead.
 */
export const useSheetScrollHandlers: ScrollEventsHandlersHookType = (listRef, contentOffsetY) => {
  const { handleOnScroll, handleOnBeginDrag, handleOnEndDrag } = useScrollEventsHandlersDefault(
    listRef,
    contentOffsetY,
  );
  const isDragging = useSharedValue(false);

  return {
    handleOnBeginDrag: (event, context) => {
      'worklet';
      isDragging.set(true);
      handleOnBeginDrag?.(event, context);
    },
    handleOnScroll: (event, context) => {
      'worklet';
      if (isDragging.get()) {
        handleOnScroll?.(event, context);
      }
    },
    handleOnEndDrag: (event, context) => {
      'worklet';
      isDragging.set(false);
      handleOnEndDrag?.(event, context);
    },
    // This default handler records the offset without reverting it.
    handleOnMomentumEnd: handleOnBeginDrag,
  };
};
