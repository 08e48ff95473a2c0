import BookOpen from 'lucide-react-native/icons/book-open';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Contrast from 'lucide-react-native/icons/contrast';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { type InfoItem, InfoList } from '../../components/InfoList';

const PRO_FEATURES: InfoItem[] = [
  { icon: BookOpen, title: 'Photo books', text: 'An A5 book with maps and captions, as a PDF.' },
  { icon: Mail, title: 'Postcards', text: 'Your own photo, ready to print on A4.' },
  { icon: Contrast, title: 'Photo styles', text: 'Print in black and white or in sepia.' },
  { icon: IdCard, title: 'Travel cards', text: 'A whole trip summed up in one image.' },
  { icon: CloudSun, title: 'Weather', text: 'What each day was like, in your blog.' },
  { icon: MapPin, title: 'Your own pins', text: 'Mark any place on your world map.' },
  { icon: Info, title: 'More on each place', text: 'Phone, admission, access and cuisine.' },
];

export function ProFeatureList(): ReactElement {
  return <InfoList items={PRO_FEATURES} />;
}
