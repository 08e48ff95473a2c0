import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { FullScreenModal } from '../../components/FullScreenModal';
import { Icon } from '../../components/Icon';
import { PhotoGrid } from '../../components/PhotoGrid';
import { PhotoTile } from '../../components/PhotoTile';
import { useBottomClearance } from '../../components/Screen';
import { formatCount } from '../../domain/format';
import {
  describePhoto,
  isLowResolution,
  type PrintPhoto,
  type PrintSource,
} from '../../domain/print/printPhoto';
import { createThemedStyles, radii } from '../../theme';
import { getDaySections } from '../trips/getDaySections';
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
  const sections = useMemo(() => getDaySections(source), [source]);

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
        sections={sections}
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
