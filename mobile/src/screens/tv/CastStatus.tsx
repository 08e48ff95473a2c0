import Cast from 'lucide-react-native/icons/cast';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import type { CastPlayback } from '../../services/tv/castSlideshow';
import type { TaskState } from '../../store/createTaskHook';
import { spacing } from '../../theme';

interface CastStatusProps {
  receiverName: string;
  state: TaskState<void, CastPlayback>;
  onRetry: () => void;
  onStop: () => void;
}

function describePlayback(playback: CastPlayback | null): string {
  if (!playback) {
    return 'connecting…';
  }
  return playback.isPlaying ? 'playing' : 'paused';
}

export function CastStatus(props: CastStatusProps): ReactElement | null {
  const { receiverName, state, onRetry, onStop } = props;
  if (state.status === 'failed') {
    const action = { label: 'Try again', onPress: onRetry };
    return (
      <Banner icon={Cast} title="Couldn’t cast." message={state.error.message} action={action} />
    );
  }
  if (state.status === 'succeeded') {
    const action = { label: 'Reconnect', onPress: onRetry };
    return <Banner icon={Cast} title={`${receiverName} disconnected.`} action={action} />;
  }
  if (state.status !== 'running') {
    return null;
  }

  const playback = state.progress;
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {receiverName}
        </AppText>
        <AppText variant="mono" color="textMuted">
          {describePlayback(playback)}
        </AppText>
      </View>
      {playback && (
        <IconButton
          icon={playback.isPlaying ? Pause : Play}
          label={playback.isPlaying ? 'Pause' : 'Play'}
          tone="primary"
          onPress={() => playback.setPlaying(!playback.isPlaying)}
        />
      )}
      <IconButton icon={X} label="Stop casting" tone="accent" onPress={onStop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  text: { flex: 1 },
});
