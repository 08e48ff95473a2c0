import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TabScreenProps } from '../../navigation/routes';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  return (
    <Screen header={<ScreenHeader variant="tab" title="Profile" />}>
      <ListGroup>
        <ListRow icon={User} label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <ListRow icon={Sparkles} label="Pro" onPress={() => navigation.navigate('Pro')} />
      </ListGroup>
    </Screen>
  );
}
