import BookOpen from 'lucide-react-native/icons/book-open';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';
import { useRootNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';

const ACTIONS = [
  { screen: 'Blog', label: 'Blog', icon: Images, tone: 'primary' },
  { screen: 'BookEditor', label: 'Book', icon: BookOpen, tone: 'accent' },
  { screen: 'Postcard', label: 'Postcard', icon: Mail, tone: 'accent' },
  { screen: 'TravelCard', label: 'Travel card', icon: IdCard, tone: 'accent' },
  { screen: 'ShowOnTv', label: 'Show on TV', icon: Tv, tone: 'accent' },
] as const;

export function TripActions({ tripId }: { tripId: string }): ReactElement {
  const navigation = useRootNavigation();
  const isCompactWidth = useIsCompactWidth();
  return (
    <View style={styles.row}>
      {ACTIONS.map(({ screen, label, icon, tone }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen, { tripId })}
          style={[styles.action, isCompactWidth ? styles.fittedColumn : styles.equalColumn]}>
          <IconTile icon={icon} tone={tone} size={50} />
          <AppText variant="smallLabel" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm, paddingTop: spacing.xs },
  action: { alignItems: 'center', gap: 6 },
  equalColumn: { flex: 1 },
  // A longer label gets a wider column, so that none wraps.
  fittedColumn: { flexGrow: 1, flexShrink: 1 },
});
