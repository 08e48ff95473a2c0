import { getCaptureTime, getLocation, getUprightSize } from './exifTags';

it("reads a video's CreateDate as UTC", () => {
  const takenAt = getCaptureTime({ CreateDate: '2026:09:14 11:05:00', MIMEType: 'video/mp4' });

  expect(takenAt).toBe(Date.parse('2026-09-14T11:05:00Z'));
});

it('finds no capture time in a zeroed date', () => {
  expect(getCaptureTime({ CreateDate: '0000:00:00 00:00:00', MIMEType: 'video/mp4' })).toBeNull();
});

it('finds no location in empty GPS tags', () => {
  expect(getLocation({ GPSLatitude: '', GPSLongitude: '' })).toBeNull();
});

it.each([
  { MIMEType: 'video/quicktime', Rotation: 90 },
  { MIMEType: 'image/heic', Rotation: 3, Orientation: 6 },
])('swaps the width and height of a rotated $MIMEType', tags => {
  expect(getUprightSize({ ...tags, ImageSize: '40 30' })).toEqual({ width: 30, height: 40 });
});
