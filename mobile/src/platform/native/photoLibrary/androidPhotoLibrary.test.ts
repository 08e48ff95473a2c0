import { PermissionsAndroid, Platform } from 'react-native';

import { createFakeStorage } from '../../../../../dev/fakes/storage';
import { createAndroidPhotoLibrary } from './androidPhotoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const STORAGE = 'android.permission.READ_EXTERNAL_STORAGE';
const IMAGES = 'android.permission.READ_MEDIA_IMAGES';
const VIDEO = 'android.permission.READ_MEDIA_VIDEO';
const SELECTED = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';
const LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';

function createLibrary(apiLevel: number, grantedPermissions: string[] = []) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async permission => grantedPermissions.includes(permission));
  return createAndroidPhotoLibrary(createFakeStorage());
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [28, [STORAGE]],
  [29, [STORAGE, LOCATION]],
  [33, [IMAGES, VIDEO, LOCATION]],
  [34, [IMAGES, VIDEO, SELECTED, LOCATION]],
])('requests the permissions of API level %i', async (apiLevel, expectedPermissions) => {
  await createLibrary(apiLevel).requestPermission();

  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

it.each([
  { apiLevel: 28, grants: [STORAGE], access: 'full', canReadLocation: true },
  { apiLevel: 33, grants: [IMAGES, VIDEO], access: 'full', canReadLocation: false },
  { apiLevel: 34, grants: [IMAGES, VIDEO, SELECTED], access: 'full', canReadLocation: false },
  { apiLevel: 34, grants: [SELECTED, LOCATION], access: 'limited', canReadLocation: true },
])(
  'reports $access access with canReadLocation $canReadLocation on API level $apiLevel',
  async ({ apiLevel, grants, ...expectedPermission }) => {
    expect(await createLibrary(apiLevel, grants).getPermission()).toEqual(expectedPermission);
  },
);

it('reports undetermined access before the first request', async () => {
  expect(await createLibrary(34).getPermission()).toMatchObject({ access: 'undetermined' });
});

it('reports denied access after a refused request', async () => {
  const library = createLibrary(34);

  await library.requestPermission();

  expect(await library.getPermission()).toMatchObject({ access: 'denied' });
});

it('requests write access to save an image on API level 28', async () => {
  await createLibrary(28).saveImage('/cache/card.png');

  expect(PermissionsAndroid.request).toHaveBeenCalledWith(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
});

it('requests no permission to save an image on API level 29', async () => {
  await createLibrary(29).saveImage('/cache/card.png');

  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});
