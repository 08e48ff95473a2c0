import Cast from 'lucide-react-native/icons/cast';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MessageCard } from '../../components/MessageCard';
import type { CastDevice } from '../../platform/cast';
import { useCastDevices } from './useCastDevices';

const EMPTY_NOTICES = {
  searching: {
    icon: Cast,
    title: 'Looking for screens…',
    message: 'A Chromecast, or a TV with Google Cast, shows up here when it’s on your Wi-Fi.',
  },
  settled: {
    icon: MonitorOff,
    title: 'No screens found',
    message:
      Platform.OS === 'ios'
        ? 'Check that the TV is on the same Wi-Fi, and that Wayprint has Local Network access in Settings.'
        : 'Check that the TV is on the same Wi-Fi, or type the address into its browser.',
  },
  unsupported: {
    icon: MonitorOff,
    title: 'This phone can’t cast',
    message: 'Type the address into the browser on the big screen instead.',
  },
};

interface CastDeviceListProps {
  onSelect: (device: CastDevice) => void;
}

export function CastDeviceList({ onSelect }: CastDeviceListProps): ReactElement {
  const { devices, status } = useCastDevices();
  if (devices.length === 0) {
    return <MessageCard {...EMPTY_NOTICES[status]} />;
  }
  return (
    <ListGroup>
      {devices.map(device => (
        <ListRow key={device.id} icon={Tv} label={device.name} onPress={() => onSelect(device)} />
      ))}
    </ListGroup>
  );
}
