import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Timestamp } from '../time';

/** "just now", "5 minutes ago" */
export function formatTimeAgo(timestamp: Timestamp, now: Timestamp): string {
  return now - timestamp < millisecondsInMinute
    ? 'just now'
    : formatDistanceStrict(timestamp, now, { addSuffix: true });
}
