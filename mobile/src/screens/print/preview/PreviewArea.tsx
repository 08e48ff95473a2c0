import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../../domain/map/plane';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface PreviewAreaProps {
  pageSize: Size;
  /** Gets the largest width at which a page of `pageSize` fits. */
  children: (width: number) => ReactNode;
}

/** Fills the free space of its parent, and centers a page in it. */
export function PreviewArea({ pageSize, children }: PreviewAreaProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {size && children(Math.min(size.width, (size.height * pageSize.width) / pageSize.height))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch' },
  content: { alignItems: 'center', justifyContent: 'center' },
});
