import { XMLBuilder } from 'fast-xml-parser';

import { type Checkpoint, mapInBatches } from '../mapInBatches';
import type { Stop } from '../records';

const STOP_BATCH_SIZE = 100;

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
export async function buildGpx(
  title: string,
  stops: Waypoint[],
  checkpoint: Checkpoint,
): Promise<string> {
  const builder = new XMLBuilder({ ignoreAttributes: false });
  const buildPoints = (tagName: string): Promise<string[]> =>
    mapInBatches(stops, stop => builder.build({ [tagName]: toPointElement(stop) }), {
      batchSize: STOP_BATCH_SIZE,
      checkpoint,
    });
  const name = builder.build({ name: toXmlText(title) });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Wayprint" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${name}</metadata>`,
    ...(await buildPoints('wpt')),
    `<trk>${name}<trkseg>`,
    ...(await buildPoints('trkpt')),
    '</trkseg></trk>',
    '</gpx>\n',
  ].join('\n');
}
