import Airplay from 'lucide-react-native/icons/airplay';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { CastDevice } from '../../platform/cast';
import { CastDeviceList } from './CastDeviceList';

interface CastDialogProps {
  isVisible: boolean;
  onSelect: (device: CastDevice) => void;
  onClose: () => void;
}

export function CastDialog({ isVisible, onSelect, onClose }: CastDialogProps): ReactElement {
  return (
    <Dialog isVisible={isVisible} title="Cast to a screen" onClose={onClose}>
      <CastDeviceList onSelect={onSelect} />
      {Platform.OS === 'ios' && (
        <Banner
          icon={Airplay}
          tone="accent"
          title="Apple TV or AirPlay?"
          message="Open Control Centre, tap Screen Mirroring and choose your TV. Then open this trip’s Blog."
        />
      )}
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
