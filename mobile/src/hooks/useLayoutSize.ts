import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../domain/map/plane';

/** Pass `onLayout` to a view. `size` is null until the view is measured. */
export function useLayoutSize(): {
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers can report an empty frame.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);
  return { size, onLayout };
}
