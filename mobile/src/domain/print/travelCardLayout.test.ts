import { asyncNoop } from 'es-toolkit';

import { createTestSource } from '../../../../dev/testing/printFixtures';
import { getPhotoElements } from './printPage';
import { createTravelCard } from './travelCardLayout';

const { trip, stops } = createTestSource([]);
const [paris] = stops;

describe('createTravelCard', () => {
  it('has finite paths for a trip whose photos are all hidden', async () => {
    const { layout } = await createTravelCard({ trip, stops: [] }, asyncNoop);

    expect(JSON.stringify(layout)).not.toMatch(/NaN|Infinity/);
  });

  it('shows a photo when the cover is a video', async () => {
    const photo = { id: 'photo', uri: 'asset://photo', width: 400, height: 300, isVideo: false };
    const video = { ...photo, id: 'video', isVideo: true };
    const detail = {
      trip: { ...trip, coverPhoto: video },
      stops: [{ ...paris, previewPhotos: [video, photo] }],
    };

    const { layout } = await createTravelCard(detail, asyncNoop);

    expect(getPhotoElements(layout)).toMatchObject([{ photo }]);
  });
});
