import { createPlaceResponse } from '../../../../dev/testing/testPlaces';
import { listDirectoryFacts, listPlaceFacts } from './placeFacts';

describe('listPlaceFacts', () => {
  it('omits missing fields', () => {
    expect(listPlaceFacts(createPlaceResponse({ openingHours: '24/7' }))).toEqual([
      { label: 'Hours', value: 'Always open' },
    ]);
  });

  it('keeps a rating of zero', () => {
    expect(listPlaceFacts(createPlaceResponse({ rating: 0, ratingCount: 1 }))).toEqual([
      { label: 'Rating', value: '0.0 of 5 · 1 review' },
    ]);
  });

  it('omits a website whose scheme is not http or https', () => {
    expect(listPlaceFacts(createPlaceResponse({ website: 'ftp://example.com' }))).toEqual([]);
  });
});

describe('listDirectoryFacts', () => {
  it('translates directory codes', () => {
    const directory = {
      phone: null,
      admissionFee: 'no',
      wheelchairAccess: 'limited',
      cuisine: null,
    };

    expect(listDirectoryFacts(directory)).toEqual([
      { label: 'Admission', value: 'Free' },
      { label: 'Wheelchair', value: 'Partly accessible' },
    ]);
  });
});
