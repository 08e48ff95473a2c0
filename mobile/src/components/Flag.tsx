import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getCountryName } from '../domain/places/countries';
import { createThemedStyles, radii } from '../theme';
import { useBundledData } from './map/useBundledData';

interface FlagProps {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  size: number;
}

export async function loadFlags(): Promise<Record<string, string | undefined>> {
  return (await import('../generated/flags.json')).default;
}

export const Flag = memo(function Flag({ countryCode, size }: FlagProps): ReactElement {
  const styles = useStyles();
  const xml = useBundledData(loadFlags)?.[countryCode];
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
