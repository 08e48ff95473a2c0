import type { ReactElement } from 'react';

import { updateSettings, usePhoneSettings } from '../phoneSettings';

interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  /** The label of each value. */
  options: Partial<Record<NoInfer<Value>, string>>;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>(props: SelectRowProps<Value>): ReactElement {
  const { label, value, options, onChange } = props;
  return (
    <label className="row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.keys(options).map(option => (
          <option key={option} value={option}>
            {options[option as Value]}
          </option>
        ))}
      </select>
    </label>
  );
}

interface SwitchRowProps {
  label: string;
  settingName: 'isOffline' | 'hasWifi' | 'hasCastDevice' | 'hasScreenKeyboard';
}

export function SwitchRow({ label, settingName }: SwitchRowProps): ReactElement {
  const settings = usePhoneSettings();
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={settings[settingName]}
        onChange={event => updateSettings({ [settingName]: event.target.checked })}
      />
    </label>
  );
}
