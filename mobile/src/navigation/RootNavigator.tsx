import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useSettings } from '../hooks/useSettings';
import { AccountScreen } from '../screens/account/AccountScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { BlogScreen } from '../screens/blog/BlogScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PinCardScreen } from '../screens/places/PinCardScreen';
import { PlaceCardScreen } from '../screens/places/PlaceCardScreen';
import { BookEditorScreen } from '../screens/print/book/BookEditorScreen';
import { PostcardScreen } from '../screens/print/postcard/PostcardScreen';
import { TravelCardScreen } from '../screens/print/travelCard/TravelCardScreen';
import { ProScreen } from '../screens/pro/ProScreen';
import { AppearanceScreen } from '../screens/profile/AppearanceScreen';
import { BackupScreen } from '../screens/profile/BackupScreen';
import { FeedbackScreen } from '../screens/profile/FeedbackScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { UnitsScreen } from '../screens/profile/UnitsScreen';
import { ShareTripScreen } from '../screens/share/ShareTripScreen';
import { TripDetailScreen } from '../screens/trips/detail/TripDetailScreen';
import { ChooseCoverScreen } from '../screens/trips/edit/ChooseCoverScreen';
import { EditStopScreen } from '../screens/trips/edit/EditStopScreen';
import { EditTripScreen } from '../screens/trips/edit/EditTripScreen';
import { SplitStopScreen } from '../screens/trips/edit/SplitStopScreen';
import { FindTripsScreen } from '../screens/trips/find/FindTripsScreen';
import { NewTripScreen } from '../screens/trips/new/NewTripScreen';
import { RouteReplayScreen } from '../screens/trips/replay/RouteReplayScreen';
import { ShowOnTvScreen } from '../screens/tv/ShowOnTvScreen';
import { PinLockScreen } from '../screens/world/PinLockScreen';
import { useTheme } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// `freezeOnBlur` stays off: a covered screen must render to stop its video and skip its queries.
const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26, a drag to the right on a map, a pager or a slider would also start going back.
  fullScreenGestureEnabled: false,
};
// No screen uses a native modal presentation, which would cover the snackbar on iOS.
const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const { hasCompletedOnboarding } = useSettings();
  // React Native's StatusBar calls an API that does nothing on iOS 27.
  const statusBarStyle = useTheme().scheme === 'dark' ? 'light' : 'dark';
  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
      screenOptions={{ ...DEFAULT_OPTIONS, statusBarStyle }}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="NewTrip" component={NewTripScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="FindTrips" component={FindTripsScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="EditTrip" component={EditTripScreen} />
      <Stack.Screen name="ChooseCover" component={ChooseCoverScreen} />
      <Stack.Screen name="EditStop" component={EditStopScreen} />
      <Stack.Screen name="SplitStop" component={SplitStopScreen} />
      <Stack.Screen
        name="RouteReplay"
        component={RouteReplayScreen}
        options={FULL_SCREEN_OPTIONS}
      />
      <Stack.Screen
        name="Blog"
        component={BlogScreen}
        options={{ ...FULL_SCREEN_OPTIONS, statusBarStyle: 'light' }}
      />
      <Stack.Screen name="PlaceCard" component={PlaceCardScreen} />
      <Stack.Screen name="PinCard" component={PinCardScreen} />
      <Stack.Screen name="PinLock" component={PinLockScreen} />
      <Stack.Screen name="ShareTrip" component={ShareTripScreen} />
      <Stack.Screen name="BookEditor" component={BookEditorScreen} />
      <Stack.Screen name="Postcard" component={PostcardScreen} />
      <Stack.Screen name="TravelCard" component={TravelCardScreen} />
      <Stack.Screen name="ShowOnTv" component={ShowOnTvScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Pro" component={ProScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Units" component={UnitsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
