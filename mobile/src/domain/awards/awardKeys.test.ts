import { createLandmark } from '../../../../dev/synthetic/createLandmark';
import { createLandmarkIndex } from '../places/landmarkIndex';
import { getAwardName } from './awardKeys';

const landmarks = createLandmarkIndex([
  createLandmark('Pantheon', { lat: 41.9, lon: 12.48, wikipediaTitle: 'Pantheon, Rome' }),
]);

it.each([
  ['country', 'IT', 'Italy'],
  ['city', 'IT:Rome', 'Rome'],
  ['landmark', 'Pantheon, Rome', 'Pantheon'],
  ['landmark', 'Unlisted sight', 'Unlisted sight'],
] as const)('names the %s medal "%s"', (kind, key, name) => {
  expect(getAwardName({ kind, key }, landmarks)).toBe(name);
});
