import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getPhotoElements, type PrintPage } from '../../../domain/print/printPage';
import { isLowResolution, type PhotoImage } from '../../../domain/print/printPhoto';
import { createThemedStyles } from '../../../theme';
import { LowResolutionBadge } from '../LowResolutionBadge';
import { getFrameStyle } from './ElementPreview';
import { PagePreview } from './PagePreview';

interface EditablePageProps {
  page: PrintPage;
  width: number;
  onPhotoPress: (photo: PhotoImage) => void;
}

/** A page whose photos are buttons, with a warning on those that are too small to print sharply. */
export function EditablePage({ page, width, onPhotoPress }: EditablePageProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="page-preview">
      <PagePreview page={page} width={width} />
      {getPhotoElements(page).map(({ photo, description, frame }) => (
        <View key={photo.id} style={getFrameStyle(frame, width / page.width)}>
          <Pressable
            role="button"
            aria-label={`Change photo: ${description}`}
            onPress={() => onPhotoPress(photo)}
            style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
          />
          {isLowResolution(photo) && <LowResolutionBadge />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { flex: 1 },
  pressedButton: { opacity: 0.25, backgroundColor: colors.onPhoto },
}));
