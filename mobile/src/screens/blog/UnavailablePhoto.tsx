import ImageOff from 'lucide-react-native/icons/image-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import type { Photo } from '../../domain/trips/tripSummary';
import { createThemedStyles, radii, spacing } from '../../theme';
import { CARD_MARGIN } from './useBlogLayout';

export function UnavailablePhoto({ photo }: { photo: Photo }): ReactElement {
  const styles = useStyles();
  const subject = photo.isVideo ? 'This video' : 'This photo';
  const isOnPhone = photo.uri !== null;
  return (
    <View style={styles.panel}>
      <IconTile icon={photo.isVideo ? VideoOff : ImageOff} tone="neutral" size={56} />
      <AppText variant="heading" align="center">
        {isOnPhone ? `${subject} can’t be opened` : `${subject} isn’t on this phone`}
      </AppText>
      <AppText variant="footnote" color="textSecondary" align="center">
        {isOnPhone
          ? 'It may be stored in the cloud. Its place, time and caption are kept.'
          : 'Its place, time and caption are kept. It returns once Wayprint can see it in your library.'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: CARD_MARGIN,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
}));
