import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { MessageCard } from '../../../components/MessageCard';
import type { RouteDraft } from '../../../domain/trips/routeDraft';
import type { ScanProgress } from '../../../services/trips/scanRoute';
import type { TaskState } from '../../../store/createTaskHook';
import { SkippedNotice } from '../SkippedNotice';
import { RouteDraftCard } from './RouteDraftCard';

const INITIAL_PROGRESS: ScanProgress = {
  scannedCount: 0,
  totalCount: 0,
  route: { stops: [], skippedCount: 0 },
};

interface RoutePreviewProps {
  scan: TaskState<RouteDraft, ScanProgress>;
  hasValidDates: boolean;
}

export function RoutePreview({ scan, hasValidDates }: RoutePreviewProps): ReactElement {
  if (!hasValidDates) {
    return (
      <MessageCard
        icon={CalendarSearch}
        title="Pick your dates"
        message="Your route appears here once both dates are set."
      />
    );
  }
  if (scan.status === 'cancelled') {
    return <MessageCard icon={CirclePause} title="Search stopped" message="Nothing was saved." />;
  }
  if (scan.status === 'failed') {
    return (
      <MessageCard
        icon={TriangleAlert}
        tone="danger"
        title="We couldn’t read your photos"
        message={scan.error.message}
      />
    );
  }
  if (scan.status !== 'succeeded') {
    const progress = (scan.status === 'running' ? scan.progress : null) ?? INITIAL_PROGRESS;
    return <RouteDraftCard route={progress.route} progress={progress} />;
  }

  const route = scan.result;
  if (route.stops.length > 0) {
    return <RouteDraftCard route={route} />;
  }
  if (route.skippedCount === 0) {
    return (
      <MessageCard
        icon={CalendarSearch}
        title="No photos on these dates"
        message="Pick the days on which you were away."
      />
    );
  }
  return (
    <>
      <MessageCard
        icon={MapPinOff}
        title="No photo here has a location"
        message="Photos from chats and screenshots carry none. Try other dates, and turn on location in your camera app for the next trip."
      />
      <SkippedNotice skippedCount={route.skippedCount} />
    </>
  );
}
