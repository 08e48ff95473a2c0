import './controlPanel.css';

import { mapValues, omit } from 'es-toolkit';
import { clear as clearIndexedDb } from 'idb-keyval';
import type { ReactElement } from 'react';

import type { LibraryAsset } from '../../../mobile/src/domain/assets';
import { PERMISSION_LABELS, updateSettings, usePhoneSettings } from '../phoneSettings';
import { SCREEN_SIZES } from '../screenSizes';
import { LibrarySection } from './LibrarySection';
import { SelectRow, SwitchRow } from './SettingRows';

const RESPONSE_LABELS = omit(PERMISSION_LABELS, ['undetermined']);
const SCREEN_SIZE_LABELS = mapValues(SCREEN_SIZES, ({ width, height }) => `${width} × ${height}`);
const FONT_SCALE_LABELS = { '1.0': '100%', '1.3': '130%', '1.6': '160%', '2.0': '200%' };
const FAULT_LABELS = { none: 'None', slow: 'Slow', stalled: 'Stalled', failing: 'Failing' };

export function ControlPanel({ assets }: { assets: LibraryAsset[] }): ReactElement {
  const settings = usePhoneSettings();
  return (
    <aside className="control-panel">
      <header>
        <h1>Wayprint preview</h1>
        <button className="danger" onClick={resetPhone}>
          Reset
        </button>
      </header>
      <section>
        <h2>Phone</h2>
        <SelectRow
          label="Screen"
          value={settings.screenSize}
          options={SCREEN_SIZE_LABELS}
          onChange={screenSize => updateSettings({ screenSize })}
        />
        <SelectRow
          label="Text size"
          value={settings.fontScale.toFixed(1)}
          options={FONT_SCALE_LABELS}
          onChange={fontScale => updateSettings({ fontScale: Number(fontScale) })}
        />
        <SwitchRow label="On-screen keyboard" settingName="hasScreenKeyboard" />
        <SwitchRow label="Offline" settingName="isOffline" />
        <SwitchRow label="Wi-Fi" settingName="hasWifi" />
        <SwitchRow label="Cast device nearby" settingName="hasCastDevice" />
      </section>
      <section>
        <h2>Permission</h2>
        <SelectRow
          label="Photo access"
          value={settings.permission}
          options={PERMISSION_LABELS}
          onChange={permission => updateSettings({ permission, selectedAssetIds: null })}
        />
        <SelectRow
          label="When asked"
          value={settings.permissionResponse}
          options={RESPONSE_LABELS}
          onChange={permissionResponse => updateSettings({ permissionResponse })}
        />
      </section>
      <section>
        <h2>Faults</h2>
        <SelectRow
          label="Database"
          value={settings.databaseFault}
          options={FAULT_LABELS}
          onChange={databaseFault => updateSettings({ databaseFault })}
        />
        <SelectRow
          label="Photo library"
          value={settings.libraryFault}
          options={FAULT_LABELS}
          onChange={libraryFault => updateSettings({ libraryFault })}
        />
      </section>
      <LibrarySection assets={assets} />
    </aside>
  );
}

async function resetPhone(): Promise<void> {
  if (!window.confirm('Erase the trips, account and settings on this simulated phone?')) return;
  await clearIndexedDb();
  localStorage.clear();
  window.location.assign('/');
}
