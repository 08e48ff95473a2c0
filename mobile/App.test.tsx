import { fireEvent } from '@testing-library/react-native';

import {
  expectToAppear,
  findByName,
  getStringsOutsideText,
  renderApp,
  unmountApp,
} from '../dev/testing/renderApp';
import { COLOSSEUM } from '../dev/testing/testAssets';
import { createTripFixture, type TripFixture } from '../dev/testing/testTrip';
import type { RootStackParamList, TabParamList } from './src/navigation/routes';
import { startSession } from './src/services/account/session';
import { savePin } from './src/services/pins/editPins';

// Metro bundles the package's source. The worklets of its CommonJS build cannot run.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

type ScreenName = Exclude<keyof RootStackParamList, 'Tabs' | 'PinLock'> | keyof TabParamList;

/** Each `expectedName` appears only once its screen has loaded. */
const SCREENS: Record<ScreenName, { path: string; expectedName: string | RegExp }> = {
  Onboarding: { path: 'welcome', expectedName: 'Allow photo access' },
  Trips: { path: 'trips', expectedName: 'Test trip' },
  World: { path: 'world', expectedName: 'Add a pin' },
  Awards: { path: 'awards', expectedName: /^France, earned/ },
  Profile: { path: 'profile', expectedName: 'stops' },
  NewTrip: { path: 'trips/new', expectedName: 'Your route is ready' },
  FindTrips: { path: 'trips/find', expectedName: 'No new trips found' },
  TripDetail: { path: 'trips/:tripId', expectedName: /^Stops? 1/ },
  EditTrip: { path: 'trips/:tripId/edit', expectedName: 'Split Eiffel Tower' },
  ChooseCover: { path: 'trips/:tripId/cover', expectedName: /^day 1/i },
  EditStop: { path: 'trips/:tripId/stops/:stopId', expectedName: 'On the way' },
  SplitStop: { path: 'trips/:tripId/stops/:stopId/split', expectedName: 'Split here' },
  RouteReplay: { path: 'trips/:tripId/replay', expectedName: /^Stop \d, / },
  Blog: { path: 'trips/:tripId/blog', expectedName: 'Photo of Eiffel Tower' },
  PlaceCard: { path: 'places/:stopId', expectedName: 'Your photo of Eiffel Tower' },
  PinCard: { path: 'pins/:pinId', expectedName: 'Pistachio' },
  ShareTrip: { path: 'trips/:tripId/share', expectedName: 'Read the message' },
  BookEditor: { path: 'trips/:tripId/book', expectedName: /^Change photo/ },
  Postcard: { path: 'trips/:tripId/postcard', expectedName: /^Change photo/ },
  TravelCard: { path: 'trips/:tripId/travel-card', expectedName: 'Save' },
  ShowOnTv: { path: 'trips/:tripId/tv', expectedName: 'QR code of the address' },
  Account: { path: 'account', expectedName: 'Sign out' },
  SignIn: { path: 'sign-in', expectedName: 'Password' },
  Pro: { path: 'pro', expectedName: 'Pro is active' },
  Appearance: { path: 'appearance', expectedName: 'Dark' },
  Units: { path: 'units', expectedName: 'Miles' },
  Backup: { path: 'backup', expectedName: 'Create backup' },
  Feedback: { path: 'feedback', expectedName: 'Attach diagnostics' },
  Privacy: { path: 'privacy', expectedName: 'GeoNames' },
};

let phone: TripFixture;
let pathParameters: Record<string, string>;
let consoleError: jest.SpyInstance;

function openPath(path: string) {
  return renderApp(
    phone,
    path.replace(/:(\w+)/g, (_match, name: string) => pathParameters[name]),
  );
}

function signInWithPro() {
  const account = {
    userId: 'user',
    username: 'traveller',
    proUntil: '2999-01-01T00:00:00Z',
    lastSyncAt: null,
  };
  return startSession(phone, { token: 'token', account });
}

beforeEach(async () => {
  // Queries and background work update the app at their own pace, outside any `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  consoleError = jest.spyOn(console, 'error').mockClear();
  // The bottom sheet warns that the test renderer has no native view handles.
  jest.spyOn(console, 'warn').mockImplementation();

  phone = await createTripFixture();
  phone.device.network.setStatus({ isOnline: false });
  const [firstStop] = await phone.getStops();
  const pinId = await savePin(phone.database, { ...COLOSSEUM, name: 'Gelato', note: 'Pistachio' });
  pathParameters = { tripId: phone.tripId, stopId: firstStop.id, pinId };
});

describe('App', () => {
  // Inside a describe block, this runs before Testing Library's own cleanup.
  afterEach(() => {
    const stringsOutsideText = getStringsOutsideText();
    unmountApp();

    expect(stringsOutsideText).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  });

  it.each(Object.entries(SCREENS))('opens %s', async (_screenName, { path, expectedName }) => {
    await signInWithPro();

    openPath(path);

    await expectToAppear(expectedName);
  });

  it.each([
    'pro/pins',
    'trips/:tripId/book',
    'trips/:tripId/postcard',
    'trips/:tripId/travel-card',
  ])('shows a guest the Pro lock at %s', async path => {
    openPath(path);

    await expectToAppear('Enter code');
  });

  it('opens the page grid of a book', async () => {
    await signInWithPro();
    openPath(SCREENS.BookEditor.path);

    fireEvent.press(await findByName('Reorder pages'));

    await expectToAppear('Move page later');
  });

  it('passes the selected appearance to the system', async () => {
    const { setAppearance } = openPath(SCREENS.Appearance.path);

    fireEvent.press(await findByName('Dark'));

    expect(setAppearance).toHaveBeenLastCalledWith('dark');
  });
});
