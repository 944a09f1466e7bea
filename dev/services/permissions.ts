import type {Permission} from '../../src/services/platform';
import {deviceSettings} from '../state/deviceSettings';

/** The simulated user accepts the system prompt, which only an undetermined permission shows. */
export function createPermission(
  settingName: 'cameraPermission' | 'locationPermission',
): Permission {
  const getStatus = () => deviceSettings.getState()[settingName];

  // On a device, the app returns to the foreground after a permission changes. react-native-web's
  // AppState reports that on this event.
  deviceSettings.subscribe(changes => {
    if (settingName in changes) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return {
    getPermission: async () => getStatus(),
    async requestPermission() {
      if (getStatus() === 'undetermined') {
        deviceSettings.updateState({[settingName]: 'granted'});
      }
      return getStatus();
    },
  };
}
