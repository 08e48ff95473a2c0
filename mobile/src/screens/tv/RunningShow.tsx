import Cast from 'lucide-react-native/icons/cast';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MessageCard } from '../../components/MessageCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { describeOmissions } from '../../domain/tv/showContents';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import type { CastDevice } from '../../platform/cast';
import type { SlideshowProgress } from '../../services/tv/serveShow';
import { useCastTask } from '../../store/tvTasks';
import { AddressCard } from './AddressCard';
import { CastDialog } from './CastDialog';
import { CastStatus } from './CastStatus';
import { PlaybackCard } from './PlaybackCard';
import { ShowStatus } from './ShowStatus';

interface RunningShowProps extends SlideshowProgress {
  title: string;
  subtitle: string;
  onStop: () => void;
}

/** Casting ends when this unmounts, so it never outlives the show. */
export function RunningShow(props: RunningShowProps): ReactElement {
  const { show, contents, title, subtitle, onStop } = props;
  const hasWifi = useNetworkStatus().wifiAddress !== null;
  const castTask = useCastTask();
  const [receiver, setReceiver] = useState<CastDevice | null>(null);
  const [isCastDialogVisible, setIsCastDialogVisible] = useState(false);
  const omissions = describeOmissions(contents);

  function startCasting(device: CastDevice): void {
    setIsCastDialogVisible(false);
    setReceiver(device);
    void castTask.start({ show, receiver: device });
  }

  // A phone has one Cast session, so another receiver is offered only after this one is stopped.
  const castButton = hasWifi && castTask.state.status !== 'running' && (
    <IconButton icon={Cast} label="Cast to a screen" onPress={() => setIsCastDialogVisible(true)} />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} action={castButton} />}
      footer={<Button label="Stop the show" variant="secondary" onPress={onStop} />}>
      {hasWifi && receiver && (
        <CastStatus
          receiverName={receiver.name}
          state={castTask.state}
          onRetry={() => startCasting(receiver)}
          onStop={castTask.cancel}
        />
      )}
      {hasWifi ? (
        <AddressCard url={show.url} />
      ) : (
        <MessageCard
          icon={WifiOff}
          tone="warning"
          title="Wi-Fi dropped"
          message="Connect to the same network as the screen. The show carries on where it was."
        />
      )}
      {omissions && (
        <Banner
          {...omissions}
          icon={contents.isStorageFull ? HardDrive : Images}
          tone={contents.isStorageFull ? 'warning' : 'accent'}
        />
      )}
      <PlaybackCard />
      <ShowStatus endsAt={show.endsAt} contents={contents} />
      <CastDialog
        isVisible={isCastDialogVisible}
        onSelect={startCasting}
        onClose={() => setIsCastDialogVisible(false)}
      />
    </Screen>
  );
}
