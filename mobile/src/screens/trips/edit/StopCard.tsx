import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { NumberBadge } from '../../../components/NumberBadge';
import { Touchable } from '../../../components/Touchable';
import { formatVisibility } from '../../../domain/edit/describePhotos';
import type { EditableStop } from '../../../domain/edit/editableStop';
import { getSplitIndexes } from '../../../domain/edit/splitIndex';
import { formatLocalTime } from '../../../domain/format';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';
import { useRootNavigation } from '../../../navigation/routes';
import { useGetStopWithPhotosQuery } from '../../../store/editApi';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../../theme';
import { MissingPhotosBanner } from './MissingPhotosBanner';
import { PillButton } from './PillButton';
import { StopPhotoRow } from './StopPhotoRow';
import { useStopPhotos } from './useStopPhotos';

interface StopCardProps {
  tripId: string;
  stop: EditableStop;
}

/** Loads its own photos, so that the editor reads only those of the stops on screen. */
export function StopCard({ tripId, stop }: StopCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isCompactWidth = useIsCompactWidth();
  const { currentData: loadedStop } = useGetStopWithPhotosQuery(stop.id);
  const { photos, togglePhoto } = useStopPhotos(loadedStop);
  const arrivalTime = formatLocalTime(stop.arrivedAt, stop.utcOffsetMinutes);
  const visibility = formatVisibility(photos);
  const details = isCompactWidth ? visibility : `${arrivalTime} · ${visibility}`;
  const openStop = (): void => navigation.navigate('EditStop', { tripId, stopId: stop.id });

  return (
    <Card isPadded={false} role="group" aria-label={stop.name} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`Edit ${stop.name}, ${visibility}`}
          onPress={openStop}
          style={styles.summary}>
          {stop.number === null ? (
            <View style={styles.hiddenBadge}>
              <Icon glyph={EyeOff} size={16} color="textMuted" />
            </View>
          ) : (
            <NumberBadge value={stop.number} />
          )}
          <View style={styles.text}>
            <View style={styles.nameRow}>
              <AppText
                variant="bodyStrong"
                color={stop.number === null ? 'textMuted' : 'textPrimary'}
                numberOfLines={2}
                style={styles.text}>
                {stop.name}
              </AppText>
              <Icon glyph={ChevronRight} size={16} color="textMuted" />
            </View>
            <AppText variant="mono" color="textMuted">
              {photos.length > 0 ? details : arrivalTime}
            </AppText>
          </View>
        </Touchable>
        {getSplitIndexes(photos).length > 0 && (
          <PillButton
            icon={Scissors}
            label="Split"
            accessibilityLabel={`Split ${stop.name}`}
            tone="neutral"
            onPress={() => navigation.navigate('SplitStop', { tripId, stopId: stop.id })}
          />
        )}
      </View>
      {loadedStop && photos.length === 0 ? (
        <MissingPhotosBanner missingCount={loadedStop.photos.length} />
      ) : (
        <StopPhotoRow photos={loadedStop && photos} onToggle={togglePhoto} onOpenAll={openStop} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.sm, padding: 14, paddingTop: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  hiddenBadge: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
}));
