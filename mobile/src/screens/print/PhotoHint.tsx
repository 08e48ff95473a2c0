import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { isLowResolution, type PrintPhoto } from '../../domain/print/printPhoto';
import { spacing } from '../../theme';

function getWarning(photos: PrintPhoto[]): string | null {
  if (photos.some(photo => photo.uri === null)) {
    return 'A photo here isn’t on this phone.';
  }
  return photos.some(isLowResolution) ? 'The marked photo may print blurry.' : null;
}

interface PhotoHintProps {
  photos: PrintPhoto[];
  /** Shown unless one of `photos` will not print well. */
  hint: string;
}

export function PhotoHint({ photos, hint }: PhotoHintProps): ReactElement {
  const warning = getWarning(photos);
  return (
    <AppText
      variant="footnote"
      align="center"
      color={warning ? 'warningText' : 'textMuted'}
      style={styles.hint}>
      {warning ?? hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter },
});
