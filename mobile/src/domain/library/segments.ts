import type { AssetReference } from '../assets';
import type { Checkpoint } from '../mapInBatches';
import { CAPTURE_TIME_TOLERANCE_MS, type StoredLink } from './matchAssets';

const MIN_SEGMENT_ITEM_COUNT = 500;

/** The links of a trip and the assets of the library within one period, both in time order. */
export interface Segment {
  links: StoredLink[];
  listing: AssetReference[];
}

/** Cuts only at a gap above the tolerance, so no link can match an asset of another segment. */
function* splitSegment({ links, listing }: Segment): Generator<Segment> {
  let segment: Segment = { links: [], listing: [] };
  let linkIndex = 0;
  let assetIndex = 0;
  let previousTime = -Infinity;
  while (linkIndex < links.length || assetIndex < listing.length) {
    const linkTime = links.at(linkIndex)?.takenAt ?? Infinity;
    const assetTime = listing.at(assetIndex)?.takenAt ?? Infinity;
    const time = Math.min(linkTime, assetTime);
    const isFull = segment.links.length + segment.listing.length >= MIN_SEGMENT_ITEM_COUNT;
    if (isFull && time - previousTime > CAPTURE_TIME_TOLERANCE_MS) {
      yield segment;
      segment = { links: [], listing: [] };
    }
    if (linkTime <= assetTime) {
      segment.links.push(links[linkIndex++]);
    } else {
      segment.listing.push(listing[assetIndex++]);
    }
    previousTime = time;
  }
  yield segment;
}

/** Applies `transform` to small parts of `whole`, because matching a long trip would block the UI. */
export async function flatMapSegments<Result>(
  whole: Segment,
  checkpoint: Checkpoint,
  transform: (segment: Segment) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const segment of splitSegment(whole)) {
    await checkpoint();
    results.push(...(await transform(segment)));
  }
  return results;
}
