import ImageOff from 'lucide-react-native/icons/image-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { createThemedStyles, radii, spacing } from '../../theme';
import { CARD_MARGIN } from './useBlogLayout';

interface UnavailablePhotoProps {
  isVideo: boolean;
  /** Set for an asset that is in the library, and has failed to load. */
  onRetry?: () => void;
}

export function UnavailablePhoto({ isVideo, onRetry }: UnavailablePhotoProps): ReactElement {
  const styles = useStyles();
  const subject = isVideo ? 'This video' : 'This photo';
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}>
      <IconTile icon={isVideo ? VideoOff : ImageOff} tone="neutral" size={56} />
      <AppText variant="heading" align="center">
        {onRetry ? `${subject} can’t be opened` : `${subject} isn’t on this phone`}
      </AppText>
      <AppText variant="footnote" color="textSecondary" align="center">
        {onRetry
          ? 'If it’s stored in the cloud, it needs internet.'
          : 'Its place, time and caption are kept. It returns once Wayprint can see it in your library.'}
      </AppText>
      {onRetry && <Button label="Try again" variant="secondary" size="compact" onPress={onRetry} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    marginHorizontal: CARD_MARGIN,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
}));
