import { useWindowDimensions } from 'react-native';

export const SNAP_INDEX = { collapsed: 0, resting: 1, expanded: 2 } as const;

const RESTING_HEIGHT_RATIO = 0.54;
const MIN_MAP_HEIGHT = 300;

export function useRestingSheetHeight(): number {
  const { height } = useWindowDimensions();
  return Math.min(Math.round(height * RESTING_HEIGHT_RATIO), height - MIN_MAP_HEIGHT);
}
