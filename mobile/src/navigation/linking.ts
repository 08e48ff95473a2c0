import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['wayprint://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: { screens: { Trips: 'trips', World: 'world', Awards: 'awards', Profile: 'profile' } },
      NewTrip: 'trips/new',
      FindTrips: 'trips/find',
      TripDetail: { path: 'trips/:tripId', parse: { isNew: Boolean, skippedCount: Number } },
      EditTrip: 'trips/:tripId/edit',
      ChooseCover: 'trips/:tripId/cover',
      EditStop: 'trips/:tripId/stops/:stopId',
      SplitStop: 'trips/:tripId/stops/:stopId/split',
      RouteReplay: 'trips/:tripId/replay',
      Blog: 'trips/:tripId/blog',
      PlaceCard: 'places/:stopId',
      PinCard: 'pins/:pinId',
      PinLock: 'pro/pins',
      ShareTrip: 'trips/:tripId/share',
      BookEditor: 'trips/:tripId/book',
      Postcard: 'trips/:tripId/postcard',
      TravelCard: 'trips/:tripId/travel-card',
      ShowOnTv: 'trips/:tripId/tv',
      Account: 'account',
      SignIn: 'sign-in',
      Pro: 'pro',
      Appearance: 'appearance',
      Units: 'units',
      Backup: 'backup',
      Feedback: 'feedback',
      Privacy: 'privacy',
    },
  },
};
