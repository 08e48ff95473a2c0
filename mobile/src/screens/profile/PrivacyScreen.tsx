import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { type InfoItem, InfoList } from '../../components/InfoList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { APP_VERSION } from '../../domain/appVersion';
import { CreditList } from './CreditList';
import { BUNDLED_DATA_CREDITS, DESIGN_CREDITS, ONLINE_DATA_CREDITS } from './credits';

const PRIVACY_POINTS: InfoItem[] = [
  {
    icon: Smartphone,
    title: 'Photos stay on your phone',
    text: 'Wayprint reads when and where they were taken, and never uploads them.',
  },
  {
    icon: MapPinOff,
    title: 'Nobody follows you',
    text: 'The app never asks where you are. Routes come from your photos alone.',
  },
  {
    icon: EyeOff,
    title: 'No ads, no analytics',
    text: 'An account needs no email address or phone number either.',
  },
  {
    icon: RefreshCw,
    title: 'Syncing is your choice',
    text: 'An account stores the places, times and words of your trips. You can download or delete them under Account.',
  },
  {
    icon: Globe,
    title: 'What goes online',
    text: 'Place cards and the weather send us that place’s position, and the weather its date. Street maps load from a map service.',
  },
  {
    icon: Share,
    title: 'Shared photos carry no tags',
    text: 'We remove the hidden location and camera details from every photo that you share, print or show on TV. Videos go to the TV as they are.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy and credits" />}>
      <InfoList items={PRIVACY_POINTS} />
      <SectionLabel>Data in the app</SectionLabel>
      <CreditList credits={BUNDLED_DATA_CREDITS} />
      <SectionLabel>Data from the internet</SectionLabel>
      <CreditList credits={ONLINE_DATA_CREDITS} />
      <SectionLabel>Type and drawings</SectionLabel>
      <CreditList credits={DESIGN_CREDITS} />
      <AppText variant="mono" color="textMuted" align="center">
        Wayprint {APP_VERSION}
      </AppText>
    </Screen>
  );
}
