import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Medal } from '../../components/Medal';
import { Touchable } from '../../components/Touchable';
import type { MedalSummary } from '../../domain/awards/medal';
import { formatDate } from '../../domain/format';
import { useRootNavigation } from '../../navigation/routes';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';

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
  const date = firstVisit && formatDate(firstVisit.date);
  const caption = date ?? countryName;
  const content = (
    <>
      <Medal design={medal} size={medalSize} isLocked={!firstVisit} />
      <AppText
        variant={nameVariant}
        color={firstVisit ? 'textPrimary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}>
        {name}
      </AppText>
      {caption !== undefined && (
        <AppText
          variant="mono"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </>
  );

  if (!firstVisit) {
    return (
      <View accessible role="img" aria-label={`${fullName}, locked`} style={styles.cell}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${fullName}, earned ${date}`}
      accessibilityHint="Opens the trip"
      onPress={() => navigation.navigate('TripDetail', { tripId: firstVisit.tripId })}
      style={styles.cell}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: spacing.sm },
  name: { alignSelf: 'stretch', marginTop: 6 },
  caption: { alignSelf: 'stretch' },
});
