import { range } from 'es-toolkit';

import { createTestSource } from '../../../../dev/testing/printFixtures';
import { selectHighlights } from './selectHighlights';

describe('selectHighlights', () => {
  it('selects every photo of a small trip', () => {
    const { photos } = createTestSource([{}, {}, { stopId: 'rome' }]);

    expect(selectHighlights(photos, 30)).toEqual(photos);
  });

  it('spreads 30 photos evenly over a long trip', () => {
    const { photos } = createTestSource(range(300).map(index => ({ stopId: `stop-${index}` })));

    expect(selectHighlights(photos, 30).map(photo => Number(photo.id))).toEqual(range(5, 300, 10));
  });

  it('includes a stop with one photo beside a stop with 500', () => {
    const { photos } = createTestSource([...range(500).map(() => ({})), { stopId: 'rome' }]);

    expect(selectHighlights(photos, 30)).toContain(photos[500]);
  });

  it('prefers a photo with a caption', () => {
    const { photos } = createTestSource([{ caption: 'Sunrise' }, ...range(500).map(() => ({}))]);

    expect(selectHighlights(photos, 30)).toContain(photos[0]);
  });
});
