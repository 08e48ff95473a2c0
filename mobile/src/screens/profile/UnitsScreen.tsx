import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import { ActionCard } from '../../components/ActionCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { DistanceUnit, TemperatureUnit } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

const DISTANCE_OPTIONS: SegmentOption<DistanceUnit>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

const TEMPERATURE_OPTIONS: SegmentOption<TemperatureUnit>[] = [
  { value: 'celsius', label: 'Celsius' },
  { value: 'fahrenheit', label: 'Fahrenheit' },
];

export function UnitsScreen(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen header={<ScreenHeader title="Units" />}>
      <ActionCard icon={Ruler} title="Distance" message="For your routes and totals.">
        <SegmentedControl
          label="Distance"
          options={DISTANCE_OPTIONS}
          value={settings.distanceUnit}
          onChange={distanceUnit => updateSettings({ distanceUnit })}
        />
      </ActionCard>
      <ActionCard icon={Thermometer} title="Temperature" message="For the weather in your blog.">
        <SegmentedControl
          label="Temperature"
          options={TEMPERATURE_OPTIONS}
          value={settings.temperatureUnit}
          onChange={temperatureUnit => updateSettings({ temperatureUnit })}
        />
      </ActionCard>
    </Screen>
  );
}
