import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Postcard, PostcardSide } from '../../../domain/postcard/postcard';
import { layOutPostcard } from '../../../domain/postcard/postcardLayout';
import { spacing } from '../../../theme';
import { PhotoHint } from '../PhotoHint';
import { EditablePage } from '../preview/EditablePage';
import { PreviewArea } from '../preview/PreviewArea';

const HINTS: Record<PostcardSide, string> = {
  front: 'Tap the photo to change it',
  back: 'Leave the message empty to write by hand',
  both: 'Print double-sided, at actual size',
};

interface PostcardPreviewProps {
  postcard: Postcard;
  onPhotoPress: () => void;
}

export function PostcardPreview({ postcard, onPhotoPress }: PostcardPreviewProps): ReactElement {
  const { photo, side } = postcard;
  return (
    <>
      <View style={styles.cards}>
        {layOutPostcard(postcard).map((card, index) => (
          <PreviewArea key={index} pageSize={card}>
            {width => <EditablePage page={card} width={width} onPhotoPress={onPhotoPress} />}
          </PreviewArea>
        ))}
      </View>
      <PhotoHint photos={side === 'back' ? [] : [photo]} hint={HINTS[side]} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, minHeight: 210, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
