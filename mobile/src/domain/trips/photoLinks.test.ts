import { COLOSSEUM, createTestAsset, EIFFEL_TOWER } from '../../../../dev/testing/testAssets';
import { toPhotoDraft } from './photoDraft';
import { createPhotoLinker } from './photoLinks';

const PHOTO = toPhotoDraft({
  ...createTestAsset('2026-05-10T08:00:00Z', null),
  location: COLOSSEUM,
});
const LINK = createPhotoLinker('trip')(PHOTO);

describe('createPhotoLinker', () => {
  it('derives the same id for the same photo under another asset id', () => {
    const copy = { ...PHOTO, asset: { ...PHOTO.asset, id: 'other' } };

    expect(createPhotoLinker('trip')(copy).id).toBe(LINK.id);
  });

  it('derives another id in another trip', () => {
    expect(createPhotoLinker('other trip')(PHOTO).id).not.toBe(LINK.id);
  });

  it('gives each photo of a burst its own id', () => {
    const links = [PHOTO, PHOTO, PHOTO].map(createPhotoLinker('trip'));

    expect(new Set(links.map(link => link.id)).size).toBe(3);
  });

  it('skips the ids that are already saved', () => {
    expect(createPhotoLinker('trip', new Set([LINK.id]))(PHOTO).id).not.toBe(LINK.id);
  });

  it('stores corrected coordinates under the id of the original ones', () => {
    const link = createPhotoLinker('trip')({ ...PHOTO, ...EIFFEL_TOWER });

    expect(link).toMatchObject({ id: LINK.id, ...EIFFEL_TOWER });
  });
});
