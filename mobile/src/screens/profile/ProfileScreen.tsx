import Archive from 'lucide-react-native/icons/archive';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Palette from 'lucide-react-native/icons/palette';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatDate } from '../../domain/format';
import { toDeviceDate } from '../../domain/time';
import { useIsPro } from '../../hooks/useIsPro';
import { useSession } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import type { TabScreenProps } from '../../navigation/routes';
import { AccountCard } from './AccountCard';
import { APPEARANCE_LABELS, TEMPERATURE_SYMBOLS } from './settingLabels';
import { TravelTotals } from './TravelTotals';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { appearance, distanceUnit, temperatureUnit } = useSettings();
  const proUntil = useSession().account?.proUntil;
  const proLabel =
    useIsPro() && proUntil ? `until ${formatDate(toDeviceDate(proUntil), 'MMM yyyy')}` : undefined;
  return (
    <Screen header={<ScreenHeader variant="tab" title="Profile" />}>
      <AccountCard />
      <TravelTotals />
      <ListGroup>
        <ListRow icon={User} label="Account" onPress={() => navigation.navigate('Account')} />
        <ListRow
          icon={Sparkles}
          label="Pro"
          value={proLabel}
          onPress={() => navigation.navigate('Pro')}
        />
        <ListRow
          icon={Palette}
          label="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon={Ruler}
          label="Units"
          value={`${distanceUnit} · ${TEMPERATURE_SYMBOLS[temperatureUnit]}`}
          onPress={() => navigation.navigate('Units')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Archive}
          label="Back up and restore"
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon={MessageCircle}
          label="Feedback"
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon={ShieldCheck}
          label="Privacy and credits"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </Screen>
  );
}
