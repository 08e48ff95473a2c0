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

interface MedalCellProps {
  medal: MedalSummary;
  medalSize: number;
}

/** An earned medal opens the trip that earned it. */
export function MedalCell({ medal, medalSize }: MedalCellProps): ReactElement {
  const navigation = useRootNavigation();
  const { name, countryName, firstVisit } = medal;
  const fullName = compact([name, countryName]).join(', ');

  if (!firstVisit) {
    return (
      <View accessible role="img" aria-label={`${fullName}, locked`} style={styles.cell}>
        <Medal design={medal} size={medalSize} isLocked />
        <AppText variant="label" color="textSecondary" align="center" style={styles.name}>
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
      <AppText variant="label" align="center" style={styles.name}>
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
