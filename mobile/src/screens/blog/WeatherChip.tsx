import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import type { IconGlyph } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  formatTemperature,
  getWeatherCondition,
  type StopDay,
  type WeatherCondition,
} from '../../domain/weather/weather';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useSettings } from '../../hooks/useSettings';
import { useGetWeatherQuery } from '../../store/blogApi';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '../../theme';

const CONDITION_ICONS: Record<WeatherCondition, IconGlyph> = {
  Clear: Sun,
  'Partly cloudy': CloudSun,
  Overcast: Cloud,
  Fog: CloudFog,
  Drizzle: CloudDrizzle,
  Rain: CloudRain,
  Showers: CloudSunRain,
  Snow: CloudSnow,
  Thunderstorm: CloudLightning,
};

/** Renders nothing while the weather is loading or unavailable. */
export function WeatherChip({ stopDay }: { stopDay: StopDay }): ReactElement | null {
  const { temperatureUnit } = useSettings();
  const { isOnline } = useNetworkStatus();
  const openLink = useOpenLink();
  const { currentData: weather, isError, refetch } = useGetWeatherQuery(stopDay);

  const retryFailedRequest = useEffectEvent(() => isError && refetch());
  useEffect(() => {
    if (isOnline) {
      void retryFailedRequest();
    }
  }, [isOnline]);

  if (!weather) {
    return null;
  }
  const { attribution } = weather;
  const condition = getWeatherCondition(weather.code);
  const high = formatTemperature(weather.tMax, temperatureUnit);
  const low = formatTemperature(weather.tMin, temperatureUnit);
  return (
    <Touchable
      role="link"
      aria-label={`${condition}, high ${high}, low ${low}. Weather by ${attribution.name}`}
      onPress={() => openLink(attribution.url)}
      style={styles.link}>
      <Chip icon={CONDITION_ICONS[condition]} label={`${high} / ${low}`} style={styles.chip} />
      <AppText
        variant="smallLabel"
        color="textMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {attribution.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    alignSelf: 'flex-start',
    columnGap: 6,
    marginBottom: -spacing.sm,
  },
  chip: { paddingHorizontal: 9, paddingVertical: 5 },
});
