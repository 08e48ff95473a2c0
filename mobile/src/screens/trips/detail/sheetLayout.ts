import { useWindowDimensions } from 'react-native';

import { useBottomClearance } from '../../../components/Screen';

export const SNAP_INDEX = { collapsed: 0, resting: 1, expanded: 2 } as const;

const COLLAPSED_CONTENT_HEIGHT = 74;
const RESTING_HEIGHT_RATIO = 0.54;
const MIN_MAP_HEIGHT = 300;

export function useSheetHeights(): { collapsedHeight: number; restingHeight: number } {
  const { height } = useWindowDimensions();
  return {
    collapsedHeight: COLLAPSED_CONTENT_HEIGHT + useBottomClearance(),
    restingHeight: Math.min(Math.round(height * RESTING_HEIGHT_RATIO), height - MIN_MAP_HEIGHT),
  };
}
