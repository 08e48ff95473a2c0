import { range, uniq } from 'es-toolkit';

import {
  COLOSSEUM,
  createTestAsset,
  EIFFEL_TOWER,
  PARIS_AND_ROME_ASSETS,
  TREVI_FOUNTAIN,
} from '../../../../dev/testing/testAssets';
import { createTestShowPlan } from '../../../../dev/testing/testShowPlan';

it('labels a photo with its stop, and its day and time there', async () => {
  const { media } = await createTestShowPlan([createTestAsset('2026-05-12T22:30:00Z', COLOSSEUM)]);

  expect(media[0].slide).toMatchObject({
    heading: 'Colosseum',
    overline: 'day 4 · Wed 13 May 2026 · 00:30',
  });
});

it('opens with the title, the dates and the countries', async () => {
  const { title } = await createTestShowPlan(PARIS_AND_ROME_ASSETS, 'Two capitals');

  expect(title.slide).toMatchObject({
    overline: '10–14 May 2026 · 5 days',
    heading: 'Two capitals',
    headingSuffix: '.',
    caption: 'France, Italy',
  });
});

it('adds no full stop to a title that ends in punctuation', async () => {
  const { title } = await createTestShowPlan(PARIS_AND_ROME_ASSETS, 'Andiamo!');

  expect(title.slide.headingSuffix).toBe('');
});

it('gives the stops after a flight a sketch of their own', async () => {
  const { media } = await createTestShowPlan(PARIS_AND_ROME_ASSETS);

  const fileNames = media.map(({ slide }) => [slide.heading, slide.sketchFileName]);

  expect(Object.fromEntries(fileNames)).toEqual({
    'Eiffel Tower': 'route.png',
    Colosseum: 'route-0.png',
    'Trevi Fountain': 'route-0.png',
  });
});

it('marks the north-western stop in the top left of the sketch', async () => {
  const [paris] = (await createTestShowPlan(PARIS_AND_ROME_ASSETS)).media;

  expect(paris.slide.marker?.x).toBeLessThan(0.5);
  expect(paris.slide.marker?.y).toBeLessThan(0.5);
});

it('keeps every stop among the 1,200 slides of 5,000 photos', async () => {
  const burst = range(4998).map(second =>
    createTestAsset(new Date(Date.UTC(2026, 4, 13, 8, 0, second)).toISOString(), COLOSSEUM),
  );

  const { media } = await createTestShowPlan([
    createTestAsset('2026-05-10T08:00:00Z', EIFFEL_TOWER),
    ...burst,
    createTestAsset('2026-05-14T16:00:00Z', TREVI_FOUNTAIN),
  ]);

  expect(media).toHaveLength(1200);
  expect(uniq(media.map(({ slide }) => slide.heading))).toEqual([
    'Eiffel Tower',
    'Colosseum',
    'Trevi Fountain',
  ]);
});
