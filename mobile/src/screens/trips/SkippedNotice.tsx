import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Banner, type BannerAction } from '../../components/Banner';
import { formatNumber, pluralize } from '../../domain/format';

interface SkippedNoticeProps {
  skippedCount: number;
  action?: BannerAction;
}

export function SkippedNotice({ skippedCount, action }: SkippedNoticeProps): ReactElement | null {
  if (skippedCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={MapPinOff}
      title={`${formatNumber(skippedCount)} skipped.`}
      message={`${pluralize(skippedCount, 'It has', 'They have')} no location.`}
      action={action}
    />
  );
}
