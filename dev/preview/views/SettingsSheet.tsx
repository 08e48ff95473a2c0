import type { ReactElement } from 'react';

import type { PermissionName } from '../../fakes/photoLibrary';
import { PERMISSION_LABELS, updateSettings, usePhoneSettings } from '../phoneSettings';
import { showDialog, SystemDialog } from './SystemDialog';

const PERMISSION_NAMES: PermissionName[] = ['full', 'limited', 'locationWithheld', 'denied'];

/** Stands in for the app's page in the phone's settings. */
export function showSettingsSheet(): Promise<void> {
  return showDialog(close => <SettingsSheet onClose={close} />);
}

function SettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { permission } = usePhoneSettings();
  return (
    <SystemDialog title="Settings" placement="bottom" testId="system-settings" onDismiss={onClose}>
      <div className="group" role="radiogroup" aria-label="Photo access">
        {PERMISSION_NAMES.map(name => (
          <label key={name} className="row">
            {PERMISSION_LABELS[name]}
            <input
              type="radio"
              name="permission"
              checked={name === permission}
              onChange={() => updateSettings({ permission: name })}
            />
          </label>
        ))}
      </div>
      <div className="actions">
        <button onClick={onClose}>Done</button>
      </div>
    </SystemDialog>
  );
}
