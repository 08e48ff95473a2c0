import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { formatCount } from '../../domain/format';
import type { TripShare } from '../../domain/share/tripShare';
import type { useShareTripTask } from '../../store/shareTasks';
import { spacing } from '../../theme';

interface ShareFooterProps {
  share: TripShare;
  task: ReturnType<typeof useShareTripTask>;
}

export function ShareFooter({ share, task }: ShareFooterProps): ReactElement {
  const { state, start, cancel } = task;
  const photoCount = share.photos.length;

  if (state.status === 'running') {
    const label = `Preparing ${formatCount(photoCount, 'photo')}`;
    return (
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          <AppText variant="bodyStrong">{label}…</AppText>
          <ProgressBar
            label={label}
            {...(state.progress ?? { completedCount: 0, totalCount: 1 })}
          />
        </View>
        <Button label="Cancel" variant="secondary" onPress={cancel} />
      </View>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title="Nothing was shared."
          message={state.error.message}
        />
      )}
      <Button
        icon={Share}
        label={
          photoCount > 0 ? `Share ${formatCount(photoCount, 'photo')}` : 'Choose a photo to share'
        }
        isDisabled={photoCount === 0}
        onPress={() => start(share)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
