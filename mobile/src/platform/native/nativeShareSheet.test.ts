import Share from 'react-native-share';

import { nativeShareSheet } from './nativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const getShareOptions = () => jest.mocked(Share.open).mock.lastCall?.[0];

it('shares one file as a single URL', async () => {
  await nativeShareSheet.shareFiles({ paths: ['/cache/My trip.pdf'], mimeType: 'application/pdf' });

  expect(getShareOptions()).toEqual({
    url: 'file:///cache/My%20trip.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('shares several files with the message', async () => {
  const paths = ['/cache/1.jpg', '/cache/2.jpg'];

  await nativeShareSheet.shareFiles({ paths, mimeType: 'image/jpeg', message: 'Lisbon' });

  expect(getShareOptions()).toMatchObject({
    urls: ['file:///cache/1.jpg', 'file:///cache/2.jpg'],
    message: 'Lisbon',
  });
});
