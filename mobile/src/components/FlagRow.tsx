import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCountryName } from '../domain/places/countries';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Flag } from './Flag';

interface FlagRowProps {
  countryCodes: readonly string[];
  size: number;
}

const MAX_FLAG_COUNT = 4;

export function FlagRow({ countryCodes, size }: FlagRowProps): ReactElement {
  const styles = useStyles();
  const overflowCodes = countryCodes.slice(MAX_FLAG_COUNT);
  return (
    <View style={styles.row}>
      {countryCodes.slice(0, MAX_FLAG_COUNT).map(countryCode => (
        <Flag key={countryCode} countryCode={countryCode} size={size} />
      ))}
      {overflowCodes.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={overflowCodes.map(code => getCountryName(code)).join(', ')}
          style={[styles.overflow, { minWidth: size, height: size }]}>
          <AppText variant="smallLabel" color="textSecondary" allowFontScaling={false}>
            +{overflowCodes.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
