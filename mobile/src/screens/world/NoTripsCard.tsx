import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Title } from '../../components/Title';
import { useRootNavigation } from '../../navigation/routes';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { FloatingCard } from './FloatingCard';

export function NoTripsCard(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <FloatingCard style={styles.card}>
      <Title>Your world awaits</Title>
      <AppText color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Each trip puts its photos on this map and turns its countries green.
      </AppText>
      <Button
        label="Find my trips"
        icon={Sparkles}
        size="compact"
        onPress={() => navigation.navigate('FindTrips')}
        style={styles.button}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm, padding: spacing.lg },
  button: { marginTop: spacing.sm },
});
