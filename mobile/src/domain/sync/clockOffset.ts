import { clamp } from 'es-toolkit';

import type { Timestamp } from '../time';

export interface RoundTrip {
  sentAt: Timestamp;
  serverTime: Timestamp;
  receivedAt: Timestamp;
}

/**
 * The server read its clock at some moment of the round trip, which bounds the true offset. The
 * estimate moves only as far as those bounds require, so a slow reply cannot spoil a good one.
 */
export function correctClockOffset(
  offsetMs: number,
  { sentAt, serverTime, receivedAt }: RoundTrip,
): number {
  return clamp(offsetMs, serverTime - receivedAt, serverTime - sentAt);
}

const CLOCK_TOLERANCE_MS = 10_000;

/** A stamp after this one was made by a wrong clock. */
export function getMaxPlausibleStamp(now: Timestamp): Timestamp {
  return now + CLOCK_TOLERANCE_MS;
}
