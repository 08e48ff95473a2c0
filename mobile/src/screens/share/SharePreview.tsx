import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RouteSketch } from '../../components/RouteSketch';
import type { TripShare } from '../../domain/share/tripShare';
import { formatTripTotals } from '../../domain/trips/formatTripTotals';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ChosenPhotos } from './ChosenPhotos';
import { MessageModal } from './MessageModal';

const SKETCH_SIZE = 60;

interface SharePreviewProps {
  share: TripShare;
  onRemovePhoto: (photoId: string) => void;
}

export function SharePreview({ share, onRemovePhoto }: SharePreviewProps): ReactElement {
  const { trip, photos, distanceUnit } = share;
  const styles = useStyles();
  const hasSketch = !useIsCompactWidth();
  const [isMessageOpen, setIsMessageOpen] = useState(false);
  return (
    <View style={styles.preview}>
      <Card isPadded={false}>
        <ChosenPhotos photos={photos} onRemove={onRemovePhoto} />
        <View style={styles.summary}>
          <View style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {trip.title}
            </AppText>
            <AppText variant="mono" color="textMuted">
              {formatTripTotals(trip, distanceUnit)}
            </AppText>
          </View>
          {hasSketch && (
            <View style={styles.sketch}>
              <RouteSketch
                points={trip.outline}
                countryCodes={trip.countryCodes}
                width={SKETCH_SIZE}
                height={SKETCH_SIZE}
              />
            </View>
          )}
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
        <AppText variant="footnote" color="textMuted" style={styles.text}>
          Photos go without their GPS data.
        </AppText>
      </View>
      {isMessageOpen && <MessageModal share={share} onClose={() => setIsMessageOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: { gap: spacing.md, paddingVertical: spacing.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  sketch: { overflow: 'hidden', borderRadius: radii.thumbnail },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
}));
