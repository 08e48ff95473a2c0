import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AssetImage } from '../../components/AssetImage';
import { Card } from '../../components/Card';
import { FullScreenModal } from '../../components/FullScreenModal';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RouteSketch } from '../../components/RouteSketch';
import { useBottomClearance } from '../../components/Screen';
import { buildShareText, type TripShare } from '../../domain/share/tripShare';
import { formatTripTotals } from '../../domain/trips/formatTripTotals';
import { useAppConfig } from '../../hooks/useAppConfig';
import { createThemedStyles, spacing } from '../../theme';

/** Leaves the first row of the grid in view on a small phone. */
const COLLAGE_HEIGHT_RATIO = 0.17;
const COLLAGE_PHOTO_COUNT = 2;

function Collage({ trip, photos }: TripShare): ReactElement {
  const styles = useStyles();
  const shownPhotos = photos.slice(0, COLLAGE_PHOTO_COUNT);
  const otherPhotoCount = photos.length - shownPhotos.length;
  const windowSize = useWindowDimensions();
  const width = windowSize.width - 2 * spacing.gutter;
  const height = Math.round(windowSize.height * COLLAGE_HEIGHT_RATIO);
  return (
    <View aria-hidden style={[styles.collage, { height }]}>
      {shownPhotos.map(photo => (
        <View key={photo.id} style={styles.filling}>
          <AssetImage uri={photo.uri} style={styles.filling} />
          {photo === shownPhotos.at(-1) && otherPhotoCount > 0 && (
            <View style={styles.overflow}>
              <AppText variant="title" color="onPhoto">
                +{otherPhotoCount}
              </AppText>
            </View>
          )}
        </View>
      ))}
      <RouteSketch
        points={trip.outline}
        countryCodes={trip.countryCodes}
        width={Math.ceil(width / (shownPhotos.length + 1))}
        height={height}
      />
    </View>
  );
}

export function SharePreview({ share }: { share: TripShare }): ReactElement {
  const styles = useStyles();
  const { storeUrl } = useAppConfig();
  const paddingBottom = useBottomClearance();
  const [isMessageOpen, setIsMessageOpen] = useState(false);
  return (
    <View style={styles.preview}>
      <Card isPadded={false}>
        <Collage {...share} />
        <View style={styles.summary}>
          <AppText variant="heading" numberOfLines={2}>
            {share.trip.title}
          </AppText>
          <AppText variant="mono" color="textMuted">
            {formatTripTotals(share.trip, share.distanceUnit)}
          </AppText>
        </View>
        <ListRow
          icon={MessageSquareText}
          label="Read the message"
          description="Places, captions and app link"
          onPress={() => setIsMessageOpen(true)}
        />
      </Card>
      <View style={styles.note}>
        <Icon glyph={ShieldCheck} size={16} color="textMuted" />
        <AppText variant="footnote" color="textMuted" style={styles.filling}>
          Photos go without their GPS data.
        </AppText>
      </View>
      {isMessageOpen && (
        <FullScreenModal
          title="Message"
          subtitle="sent with the photos"
          onClose={() => setIsMessageOpen(false)}>
          <ScrollView contentContainerStyle={[styles.message, { paddingBottom }]}>
            <Card>
              <AppText selectable>{buildShareText(share, storeUrl)}</AppText>
            </Card>
          </ScrollView>
        </FullScreenModal>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: { gap: spacing.md, paddingVertical: spacing.xs },
  collage: { flexDirection: 'row', gap: 2 },
  filling: { flex: 1 },
  message: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  overflow: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  summary: { gap: 2, padding: 14, borderBottomWidth: 1, borderBottomColor: colors.border },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
}));
