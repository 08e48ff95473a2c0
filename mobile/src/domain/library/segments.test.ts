import { asyncNoop, range } from 'es-toolkit';

import type { StoredLink } from './matchAssets';
import { flatMapSegments } from './segments';

/** Each asset is 999 ms older than its link, and the first asset has none. */
const LINKS = range(1, 1000).map(index => ({ takenAt: index * 5000 + 999 }) as StoredLink);
const LISTING = range(1000).map(index => ({ id: '', uri: '', takenAt: index * 5000 }));

function getSegments() {
  return flatMapSegments({ links: LINKS, listing: LISTING }, asyncNoop, segment => [segment]);
}

it('splits about every 500 items', async () => {
  expect(await getSegments()).toHaveLength(4);
});

it('passes on every link and asset once, in order', async () => {
  const segments = await getSegments();

  expect(segments.flatMap(segment => segment.links)).toEqual(LINKS);
  expect(segments.flatMap(segment => segment.listing)).toEqual(LISTING);
});

it('never separates a link from an asset within the capture time tolerance', async () => {
  const segments = await getSegments();

  const finalGapsMs = segments.map(
    ({ links, listing }) => links[links.length - 1].takenAt - listing[listing.length - 1].takenAt,
  );
  expect(finalGapsMs).toEqual([999, 999, 999, 999]);
});
