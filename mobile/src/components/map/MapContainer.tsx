import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Size } from '../../domain/map/plane';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme';

interface MapContainerProps {
  children: (size: Size) => ReactElement;
}

/** Fills its parent, and renders the map once its size, which a camera depends on, is known. */
export function MapContainer({ children }: MapContainerProps): ReactElement {
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  return (
    <View testID="map-container" style={styles.container} onLayout={onLayout}>
      {size && children(size)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.water },
}));
