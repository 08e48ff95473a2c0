import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PhotoTile } from '../../../components/PhotoTile';
import { formatPhotoLabel } from '../../../domain/edit/describePhotos';
import type { Photo } from '../../../domain/trips/tripSummary';
import { createThemedStyles, radii } from '../../../theme';
import { TileTag } from './TileTag';

interface VisibilityTileProps {
  photo: Photo;
  onToggle: (photo: Photo) => void;
}

export function VisibilityTile({ photo, onToggle }: VisibilityTileProps): ReactElement {
  const styles = useStyles();
  const label = `${photo.hidden ? 'Show' : 'Hide'} ${formatPhotoLabel(photo).toLowerCase()}`;

  return (
    <PhotoTile uri={photo.uri} label={label} onPress={() => onToggle(photo)}>
      {photo.hidden && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View
            style={[StyleSheet.absoluteFill, styles.tint, photo.uri !== null && styles.translucent]}
          />
          <Icon glyph={EyeOff} size={24} />
        </View>
      )}
      {photo.isVideo && <TileTag text="video" />}
    </PhotoTile>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  tint: { borderRadius: radii.thumbnail, backgroundColor: colors.surfaceMuted },
  translucent: { opacity: 0.75 },
}));
