import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Trips: undefined;
  World: undefined;
  Awards: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  NewTrip: undefined;
  FindTrips: undefined;
  /** `isNew` and `skippedCount` are set right after the trip was created. */
  TripDetail: { tripId: string; isNew?: boolean; skippedCount?: number };
  EditTrip: { tripId: string };
  ChooseCover: { tripId: string };
  EditStop: { tripId: string; stopId: string };
  SplitStop: { tripId: string; stopId: string };
  RouteReplay: { tripId: string };

  /** Opens at `photoId`, or else at the first photo of `stopId`, or else at the start. */
  Blog: { tripId: string; stopId?: string; photoId?: string };
  PlaceCard: { stopId: string };
  PinCard: { pinId: string };
  PinLock: undefined;
  /** Starts with only `photoId` selected, or else with photos from across the trip. */
  ShareTrip: { tripId: string; photoId?: string };

  BookEditor: { tripId: string };
  Postcard: { tripId: string; photoId?: string };
  TravelCard: { tripId: string };
  ShowOnTv: { tripId: string };

  Account: undefined;
  SignIn: undefined;
  Pro: undefined;
  Appearance: undefined;
  Units: undefined;
  Backup: undefined;
  Feedback: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
