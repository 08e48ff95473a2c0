import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plane from 'lucide-react-native/icons/plane';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { getSplitIndexes } from '../../../domain/edit/splitIndex';
import type { StopWithPhotos } from '../../../domain/trips/tripSummary';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import { useRootNavigation } from '../../../navigation/routes';
import { useSetStopInTransitMutation, useUndoStopEditMutation } from '../../../store/editApi';
import { spacing } from '../../../theme';

interface StopSettingsProps {
  stop: StopWithPhotos;
  onRename: () => void;
  onHiddenChange: (hidden: boolean) => void;
}

export function StopSettings({ stop, onRename, onHiddenChange }: StopSettingsProps): ReactElement {
  const navigation = useRootNavigation();
  const showEditResult = useEditFeedback();
  const [setStopInTransit] = useSetStopInTransitMutation();
  const [undoEdit] = useUndoStopEditMutation();
  const { id: stopId, tripId, photos } = stop;

  async function saveTransit(inTransit: boolean): Promise<void> {
    const text = inTransit ? 'Marked as on the way' : 'Marked as a visit';
    showEditResult(await setStopInTransit({ stopId, inTransit }), { text, undoEdit });
  }

  return (
    <ListGroup>
      <ListRow
        icon={Pencil}
        label={stop.name}
        accessibilityLabel={`Rename stop, ${stop.name}`}
        onPress={onRename}
      />
      <View style={styles.transitRow}>
        <IconTile icon={Plane} />
        <View style={styles.transitSwitch}>
          <SwitchRow
            label="On the way"
            description="Earns no medal, country or city."
            value={stop.inTransit}
            onChange={saveTransit}
          />
        </View>
      </View>
      {getSplitIndexes(photos.filter(photo => !photo.isMissing)).length > 0 && (
        <ListRow
          icon={Scissors}
          label="Split stop"
          onPress={() => navigation.navigate('SplitStop', { tripId, stopId })}
        />
      )}
      {photos.every(photo => photo.hidden) ? (
        <ListRow
          icon={Eye}
          label="Show stop"
          hasChevron={false}
          onPress={() => onHiddenChange(false)}
        />
      ) : (
        <ListRow
          icon={EyeOff}
          label="Hide stop"
          hasChevron={false}
          onPress={() => onHiddenChange(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  transitRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  transitSwitch: { flex: 1 },
});
