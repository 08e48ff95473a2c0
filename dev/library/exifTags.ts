import type { AssetLocation } from '../../mobile/src/domain/assets';
import type { Timestamp } from '../../mobile/src/domain/time';

/** ExifTool's numeric output. A damaged or empty tag can have any type. */
export type ExifTags = Record<string, unknown>;

export const EXIFTOOL_ARGUMENTS = [
  '-n',
  '-DateTimeOriginal',
  '-CreationDate',
  '-CreateDate',
  '-OffsetTimeOriginal',
  '-OffsetTime',
  // Without a group name, ExifTool prefers its composite tags, which carry the sign.
  '-GPSLatitude',
  '-GPSLongitude',
  '-GPSAltitude',
  '-GPSSpeed',
  '-GPSSpeedRef',
  '-ImageSize',
  '-Orientation',
  '-Rotation',
  '-MIMEType',
];

const DATE_TIME_PATTERN =
  /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:\d\d)?/;
const UTC_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;
const METERS_PER_SPEED_UNIT: Record<string, number> = { K: 1000, M: 1609.344, N: 1852 };

export function isVideo(tags: ExifTags): boolean {
  return String(tags.MIMEType).startsWith('video/');
}

/** Null when the file has no valid capture time. */
export function getCaptureTime(tags: ExifTags): Timestamp | null {
  const utcOffset = [tags.OffsetTimeOriginal, tags.OffsetTime]
    .map(String)
    .find(offset => UTC_OFFSET_PATTERN.test(offset));
  return (
    parseDateTime(tags.DateTimeOriginal, utcOffset) ??
    parseDateTime(tags.CreationDate, utcOffset) ??
    // QuickTime stores CreateDate in UTC.
    parseDateTime(tags.CreateDate, isVideo(tags) ? 'Z' : utcOffset)
  );
}

/** A time without any UTC offset is in the device's time zone. */
function parseDateTime(value: unknown, defaultUtcOffset = ''): Timestamp | null {
  const match = DATE_TIME_PATTERN.exec(String(value));
  if (match === null) return null;
  const [, year, month, day, time, utcOffset = defaultUtcOffset] = match;
  const timestamp = Date.parse(`${year}-${month}-${day}T${time}${utcOffset}`);
  return Number.isNaN(timestamp) ? null : timestamp;
}

export function getLocation(tags: ExifTags): AssetLocation | null {
  const { GPSLatitude: lat, GPSLongitude: lon, GPSAltitude: altitude, GPSSpeed: speed } = tags;
  if (typeof lat !== 'number' || typeof lon !== 'number') return null;
  const location: AssetLocation = { lat, lon };
  if (typeof altitude === 'number') location.altitudeMeters = altitude;
  if (typeof speed === 'number') {
    const unitMeters = METERS_PER_SPEED_UNIT[String(tags.GPSSpeedRef)] ?? METERS_PER_SPEED_UNIT.K;
    location.speedMetersPerSecond = (speed * unitMeters) / 3600;
  }
  return location;
}

export function getUprightSize(tags: ExifTags): { width: number; height: number } {
  const [width, height] = String(tags.ImageSize).split(' ').map(Number);
  if (!(width > 0 && height > 0)) {
    throw new Error(`ImageSize must be two positive numbers, got ${String(tags.ImageSize)}`);
  }
  return isTransposed(tags) ? { width: height, height: width } : { width, height };
}

function isTransposed(tags: ExifTags): boolean {
  const { MIMEType, Rotation, Orientation } = tags;
  if (isVideo(tags)) return Number(Rotation) % 180 === 90;
  // HEIF decoders ignore the EXIF orientation and apply the container's count of quarter turns.
  if (/heic|heif|avif/.test(String(MIMEType))) return Number(Rotation) % 2 === 1;
  return Number(Orientation) >= 5;
}
