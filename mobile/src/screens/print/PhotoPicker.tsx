import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FullScreenModal } from '../../components/FullScreenModal';
import { Icon } from '../../components/Icon';
import { PhotoGrid } from '../../components/PhotoGrid';
import { PhotoTile } from '../../components/PhotoTile';
import { useBottomClearance } from '../../components/Screen';
import { formatCount } from '../../domain/format';
import { describePhoto, isLowResolution, type PrintPhoto } from '../../domain/print/printPhoto';
import type { PrintSource } from '../../domain/print/printSource';
import { createThemedStyles, radii } from '../../theme';
import { LowResolutionBadge } from './LowResolutionBadge';

interface PhotoPickerProps {
  source: PrintSource;
  selectedPhotoId: string;
  /** The photos that the book has already. */
  bookPhotoIds?: Set<string>;
  onSelect: (photo: PrintPhoto) => void;
  onClose: () => void;
}

export function PhotoPicker(props: PhotoPickerProps): ReactElement {
  const { source, selectedPhotoId, bookPhotoIds, onSelect, onClose } = props;
  const styles = useStyles();
  const bottomClearance = useBottomClearance();

  function renderPhoto(photo: PrintPhoto): ReactElement {
    const isInBook = bookPhotoIds?.has(photo.id);
    const notes = [isInBook && 'in the book', isLowResolution(photo) && 'low resolution'];
    return (
      <PhotoTile
        role="radio"
        uri={photo.uri}
        label={[describePhoto(photo), ...notes].filter(Boolean).join(', ')}
        isSelected={photo.id === selectedPhotoId}
        onPress={() => {
          onSelect(photo);
          onClose();
        }}>
        {isLowResolution(photo) && <LowResolutionBadge />}
        {isInBook && (
          <View style={styles.bookBadge}>
            <Icon glyph={BookOpen} size={15} />
          </View>
        )}
      </PhotoTile>
    );
  }

  return (
    <FullScreenModal
      title="Choose a photo"
      subtitle={formatCount(source.photos.length, 'photo')}
      onClose={onClose}>
      <PhotoGrid
        sections={source.days}
        renderPhoto={renderPhoto}
        initialPhotoId={selectedPhotoId}
        paddingBottom={bottomClearance}
      />
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  bookBadge: {
    position: 'absolute',
    right: 7,
    bottom: 7,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
