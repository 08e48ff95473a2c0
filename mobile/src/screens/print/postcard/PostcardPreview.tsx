import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Postcard } from '../../../domain/postcard/postcard';
import { layOutPostcard } from '../../../domain/postcard/postcardLayout';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { spacing } from '../../../theme';
import { EditablePage } from '../preview/EditablePage';
import { PreviewArea } from '../preview/PreviewArea';

interface PostcardPreviewProps {
  postcard: Postcard;
  onPhotoPress: () => void;
}

/** Two sides are stacked or side by side, whichever shows them larger. */
export function PostcardPreview({ postcard, onPhotoPress }: PostcardPreviewProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const sides = layOutPostcard(postcard);
  const isRow = size && size.width / size.height > sides[0].width / sides[0].height;
  return (
    <View onLayout={onLayout} style={[styles.sides, isRow && styles.row]}>
      {sides.map((side, index) => (
        <PreviewArea key={index} pageSize={side}>
          {width => <EditablePage page={side} width={width} onPhotoPress={onPhotoPress} />}
        </PreviewArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexGrow: 1, minHeight: 100, gap: spacing.sm },
  row: { flexDirection: 'row' },
});
