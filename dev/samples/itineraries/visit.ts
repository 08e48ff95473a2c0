import type { FramingName } from '../drawing/framings';
import type { LightName } from '../drawing/lights';
import type { SceneName } from '../scenes/scenes';

export interface Position {
  lat: number;
  lon: number;
  flight?: { altitudeMeters: number; speedKmh: number };
}

export interface Shot {
  /** Local time as HH:mm. */
  time: string;
  light: LightName;
  framing: FramingName;
  /** Replaces the scene of the visit with another view from the same spot. */
  scene?: SceneName;
  /** Absent for a full-size photo. */
  format?: 'lowResolution' | 'video';
}

export interface Visit {
  scene: SceneName;
  /** Local date as YYYY-MM-DD. */
  date: string;
  utcOffset: string;
  /** Absent for photos without GPS tags. */
  position?: Position;
  shots: Shot[];
}
