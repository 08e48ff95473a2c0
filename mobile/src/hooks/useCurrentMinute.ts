import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import type { Timestamp } from '../domain/time';

/** The time, updated once a minute. */
export function useCurrentMinute(): Timestamp {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
  return now;
}
