import { createFakeCast, type FakeCast, SAMPLE_CAST_DEVICE } from '../../fakes/cast';
import { getSettings, subscribeToSettings } from '../phoneSettings';

export function createBrowserCast(): FakeCast {
  const cast = createFakeCast();

  function updateDevices(): void {
    const { hasCastDevice, hasWifi } = getSettings();
    cast.setDevices(hasCastDevice && hasWifi ? [SAMPLE_CAST_DEVICE] : []);
  }

  subscribeToSettings(updateDevices);
  updateDevices();
  return cast;
}
