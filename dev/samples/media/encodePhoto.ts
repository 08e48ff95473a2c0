import type { Position } from '../itineraries/visit';
import type { SampleItem } from '../sampleItems';
import { renderImage } from './renderImage';

const FULL_SIZE_PIXELS = 1800;
const LOW_RESOLUTION_PIXELS = 640;

export function encodePhoto(item: SampleItem): Promise<Buffer> {
  const longEdgePixels = item.format === 'lowResolution' ? LOW_RESOLUTION_PIXELS : FULL_SIZE_PIXELS;
  return renderImage(item, longEdgePixels)
    .withExif({
      // libvips numbers the Exif directory IFD2 and the GPS directory IFD3.
      IFD2: {
        DateTimeOriginal: `${item.date.replaceAll('-', ':')} ${item.time}:00`,
        OffsetTimeOriginal: item.utcOffset,
      },
      IFD3: item.position ? createGpsTags(item.position) : {},
    })
    .jpeg({ quality: 88, optimiseCoding: false })
    .toBuffer();
}

function createGpsTags({ lat, lon, flight }: Position): Record<string, string> {
  return {
    GPSLatitudeRef: lat < 0 ? 'S' : 'N',
    GPSLatitude: formatExifDegrees(lat),
    GPSLongitudeRef: lon < 0 ? 'W' : 'E',
    GPSLongitude: formatExifDegrees(lon),
    ...(flight && {
      GPSAltitudeRef: '0',
      GPSAltitude: `${flight.altitudeMeters}/1`,
      GPSSpeedRef: 'K',
      GPSSpeed: `${flight.speedKmh}/1`,
    }),
  };
}

/** Formats the magnitude of `angle` as three rationals: degrees, minutes and seconds. */
function formatExifDegrees(angle: number): string {
  const milliarcseconds = Math.round(Math.abs(angle) * 3_600_000);
  const degrees = Math.floor(milliarcseconds / 3_600_000);
  const minutes = Math.floor(milliarcseconds / 60_000) % 60;
  return `${degrees}/1 ${minutes}/1 ${milliarcseconds % 60_000}/1000`;
}
