import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoGrid } from '../../../components/PhotoGrid';
import { Screen, useBottomClearance } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { formatVisibility } from '../../../domain/edit/describePhotos';
import { formatDate, formatLocalTime } from '../../../domain/format';
import { toLocalDate } from '../../../domain/time';
import type { StopWithPhotos } from '../../../domain/trips/tripSummary';
import type { StackScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { Hint } from './Hint';
import { MissingPhotosBanner } from './MissingPhotosBanner';
import { RenameStopDialog } from './RenameStopDialog';
import { StopLoader } from './StopLoader';
import { StopSettings } from './StopSettings';
import { useStopPhotos } from './useStopPhotos';
import { VisibilityTile } from './VisibilityTile';

const TITLE = 'Edit stop';

function StopEditor({ stop }: { stop: StopWithPhotos }): ReactElement {
  const paddingBottom = useBottomClearance();
  const [isRenaming, setIsRenaming] = useState(false);
  const { photos, togglePhoto, setStopHidden } = useStopPhotos(stop);
  const sections = useMemo(() => [{ heading: formatVisibility(photos), photos }], [photos]);
  const date = formatDate(toLocalDate(stop.arrivedAt, stop.utcOffsetMinutes));
  const time = formatLocalTime(stop.arrivedAt, stop.utcOffsetMinutes);

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={`${date} · ${time}`} />}
      isScrollable={false}>
      <PhotoGrid
        sections={sections}
        renderPhoto={photo => <VisibilityTile photo={photo} onToggle={togglePhoto} />}
        paddingBottom={paddingBottom}
        header={
          <>
            <View style={styles.settings}>
              <StopSettings
                stop={stop}
                onRename={() => setIsRenaming(true)}
                onHiddenChange={setStopHidden}
              />
              <MissingPhotosBanner missingCount={stop.photos.length - photos.length} />
            </View>
            {photos.length > 0 && <Hint text="Tap a photo to hide it or show it again." />}
          </>
        }
      />
      {isRenaming && <RenameStopDialog stop={stop} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

export function EditStopScreen({ route }: StackScreenProps<'EditStop'>): ReactElement {
  return (
    <StopLoader stopId={route.params.stopId} title={TITLE}>
      {stop => <StopEditor stop={stop} />}
    </StopLoader>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.md, paddingTop: spacing.xs },
});
