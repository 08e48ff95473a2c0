import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getCountryName } from '../domain/places/countries';
import { useFlagXml } from '../hooks/useFlagXml';
import { createThemedStyles, radii } from '../theme';

interface FlagProps {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  size: number;
}

export const Flag = memo(function Flag({ countryCode, size }: FlagProps): ReactElement {
  const styles = useStyles();
  const xml = useFlagXml(countryCode);
  return (
    <View
      accessible
      role="img"
      aria-label={getCountryName(countryCode)}
      style={[styles.circle, { width: size, height: size }]}>
      {xml !== undefined && <SvgXml xml={xml} width={size} height={size} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  circle: { borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.border },
}));
