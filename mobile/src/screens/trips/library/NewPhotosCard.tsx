import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AssetImage } from '../../../components/AssetImage';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FieldError } from '../../../components/Field';
import { useSnackbar } from '../../../components/Snackbar';
import type { AssetReference } from '../../../domain/assets';
import { formatCount } from '../../../domain/format';
import { useAddNewPhotosTask, useDismissNewPhotosMutation } from '../../../store/libraryChangesApi';
import { getErrorMessage } from '../../../store/serviceError';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { ScanProgress } from './ScanProgress';

const THUMBNAIL_COUNT = 3;
const THUMBNAIL_OVERLAP = 24;

interface NewPhotosCardProps {
  tripId: string;
  assets: AssetReference[];
  /** Called once the photos are added or skipped. */
  onAnswered: () => void;
}

export function NewPhotosCard({ tripId, assets, onAnswered }: NewPhotosCardProps): ReactElement {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const { state: addition, start: startAddition, cancel: cancelAddition } = useAddNewPhotosTask();
  const [dismissNewPhotos, dismissal] = useDismissNewPhotosMutation();
  const selection = { tripId, assetIds: assets.map(asset => asset.id) };
  const error = addition.status === 'failed' ? addition.error : dismissal.error;

  async function addPhotos(): Promise<void> {
    const outcome = await startAddition(selection);
    if (outcome.status === 'succeeded') {
      showSnackbar({ text: `${formatCount(outcome.result.addedCount, 'photo')} added` });
      onAnswered();
    }
  }

  async function skipPhotos(): Promise<void> {
    if (!(await dismissNewPhotos(selection)).error) {
      showSnackbar({ text: 'Skipped. To add them later, tap the dates in Edit trip.' });
      onAnswered();
    }
  }

  return (
    <View style={styles.card}>
      <View role="status" aria-live="polite" style={styles.summary}>
        <View style={styles.thumbnails}>
          {assets.slice(0, THUMBNAIL_COUNT).map(asset => (
            <AssetImage key={asset.id} uri={asset.uri} style={styles.thumbnail} />
          ))}
        </View>
        <View style={styles.text}>
          <AppText variant="heading">{formatCount(assets.length, 'new photo')}</AppText>
          <AppText variant="footnote" color="textSecondary">
            Taken during this trip
          </AppText>
        </View>
      </View>
      {error && <FieldError message={getErrorMessage(error)} />}
      {addition.status === 'running' ? (
        <>
          <ScanProgress progress={addition.progress} />
          <Button label="Cancel" variant="secondary" size="compact" onPress={cancelAddition} />
        </>
      ) : (
        <ButtonRow>
          <Button label="Skip" variant="secondary" size="compact" onPress={skipPhotos} />
          <Button label="Add to trip" size="compact" onPress={addPhotos} />
        </ButtonRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnails: { flexDirection: 'row', paddingLeft: THUMBNAIL_OVERLAP },
  thumbnail: {
    width: 50,
    height: 50,
    marginLeft: -THUMBNAIL_OVERLAP,
    borderWidth: 2,
    borderRadius: radii.thumbnail,
    borderColor: colors.accentSurface,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
