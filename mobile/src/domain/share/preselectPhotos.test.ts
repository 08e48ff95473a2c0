import { range } from 'es-toolkit';

import { createTestSource } from '../../../../dev/testing/printFixtures';
import { preselectPhotos } from './preselectPhotos';

describe('preselectPhotos', () => {
  it('selects every photo of a small trip', () => {
    const { photos } = createTestSource([{}, {}, { stopId: 'rome' }]);

    expect(preselectPhotos(photos)).toEqual(photos);
  });

  it('spreads 30 photos evenly over a long trip', () => {
    const { photos } = createTestSource(range(300).map(index => ({ stopId: `stop-${index}` })));

    expect(preselectPhotos(photos).map(photo => Number(photo.id))).toEqual(range(5, 300, 10));
  });

  it('includes a stop with one photo beside a stop with 500', () => {
    const { photos } = createTestSource([...range(500).map(() => ({})), { stopId: 'rome' }]);

    expect(preselectPhotos(photos)).toContain(photos[500]);
  });

  it('prefers a photo with a caption', () => {
    const { photos } = createTestSource([{ caption: 'Sunrise' }, ...range(500).map(() => ({}))]);

    expect(preselectPhotos(photos)).toContain(photos[0]);
  });
});
