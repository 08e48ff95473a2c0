import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Tv from 'lucide-react-native/icons/tv';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconGlyph } from '../../components/Icon';
import type { EndReason } from '../../services/tv/serveShow';
import type { ServiceError } from '../../store/serviceError';

interface Heading {
  icon: IconGlyph;
  title: string;
}

const END_NOTICES: Record<EndReason, Heading & { message: string }> = {
  stopped: {
    icon: Tv,
    title: 'The show has stopped',
    message: 'Its address no longer works, and nothing is shared on your Wi-Fi.',
  },
  expired: {
    icon: Clock,
    title: 'The 2 hours are up',
    message: 'A show ends by itself, so your photos don’t stay open on the Wi-Fi.',
  },
  networkChanged: {
    icon: Wifi,
    title: 'Your Wi-Fi changed',
    message: 'That ended the show. Start again to get an address on this network.',
  },
};

const FAILURE_HEADINGS: Partial<Record<string, Heading>> = {
  no_photos: { icon: ImageOff, title: 'No photos to show' },
  storage_failed: { icon: HardDrive, title: 'Your phone is full' },
};
const DEFAULT_FAILURE_HEADING: Heading = { icon: TriangleAlert, title: 'The show couldn’t start' };

interface EndedShowProps {
  reason: EndReason;
  onRestart: () => void;
}

export function EndedShow({ reason, onRestart }: EndedShowProps): ReactElement {
  return (
    <EmptyState {...END_NOTICES[reason]}>
      <Button label="Start again" onPress={onRestart} />
    </EmptyState>
  );
}

interface FailedShowProps {
  error: ServiceError;
  onRestart: () => void;
}

export function FailedShow({ error, onRestart }: FailedShowProps): ReactElement {
  const heading = FAILURE_HEADINGS[error.code] ?? DEFAULT_FAILURE_HEADING;
  return (
    <EmptyState {...heading} message={error.message}>
      <Button label="Try again" onPress={onRestart} />
    </EmptyState>
  );
}
