import { XMLBuilder } from 'fast-xml-parser';

import type { Stop } from '../records';

type Waypoint = Pick<Stop, 'lat' | 'lon' | 'arrivedAt' | 'name'>;

/** XML 1.0 cannot hold most control characters or a lone surrogate, not even escaped. */
function toXmlText(text: string): string {
  return text.replace(/[\p{Control}\p{Surrogate}\uFFFE\uFFFF]/gu, ' ');
}

function toPointElement({ lat, lon, arrivedAt, name }: Waypoint): Record<string, string> {
  // The GPX schema fixes the order of the child elements.
  return {
    '@_lat': lat.toFixed(6),
    '@_lon': lon.toFixed(6),
    time: new Date(arrivedAt).toISOString(),
    name: toXmlText(name),
  };
}

/** A GPX 1.1 document with a waypoint per stop, and a track through them in order. */
export function buildGpx(title: string, stops: Waypoint[]): string {
  const name = toXmlText(title);
  const points = stops.map(toPointElement);
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Wayprint',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name },
      wpt: points,
      trk: { name, trkseg: { trkpt: points } },
    },
  });
}
