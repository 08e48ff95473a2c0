import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 270;

/** True when the system text is so large that a row has to stack its text and its controls. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
