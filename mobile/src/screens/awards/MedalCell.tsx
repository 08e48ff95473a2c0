import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Medal } from '../../components/Medal';
import { Touchable } from '../../components/Touchable';
import type { MedalSummary } from '../../domain/awards/medal';
import { formatDate } from '../../domain/format';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';

/** A name with a `longWord` is set smaller, so that the word does not break. */
const LAYOUTS = {
  regular: { medalSize: 88, longWord: /[^\s-]{15}/ },
  compact: { medalSize: 76, longWord: /[^\s-]{12}/ },
};

interface MedalCellProps {
  medal: MedalSummary;
  isCompact: boolean;
}

/** An earned medal opens the trip that earned it. */
export function MedalCell({ medal, isCompact }: MedalCellProps): ReactElement {
  const navigation = useRootNavigation();
  const { name, countryName, firstVisit } = medal;
  const fullName = compact([name, countryName]).join(', ');
  const { medalSize, longWord } = isCompact ? LAYOUTS.compact : LAYOUTS.regular;
  const nameVariant = longWord.test(name) ? 'smallLabel' : 'label';

  if (!firstVisit) {
    return (
      <View accessible role="img" aria-label={`${fullName}, locked`} style={styles.cell}>
        <Medal design={medal} size={medalSize} isLocked />
        <AppText variant={nameVariant} color="textSecondary" align="center" style={styles.name}>
          {name}
        </AppText>
        {countryName !== undefined && (
          <AppText variant="mono" color="textMuted" align="center" style={styles.caption}>
            {countryName}
          </AppText>
        )}
      </View>
    );
  }

  const date = formatDate(firstVisit.date);
  return (
    <Touchable
      aria-label={`${fullName}, earned ${date}`}
      accessibilityHint="Opens the trip"
      onPress={() => navigation.navigate('TripDetail', { tripId: firstVisit.tripId })}
      style={styles.cell}>
      <Medal design={medal} size={medalSize} />
      <AppText variant={nameVariant} align="center" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="mono" color="textMuted" align="center" style={styles.caption}>
        {date}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: spacing.sm },
  name: { alignSelf: 'stretch', marginTop: 6 },
  caption: { alignSelf: 'stretch' },
});
