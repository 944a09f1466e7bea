import {Platform} from 'react-native';

/** Returns the model and system version, never the name that the owner gave the device. */
export function getDeviceName(): string {
  switch (Platform.OS) {
    case 'ios':
      return `${Platform.isPad ? 'iPad' : 'iPhone'}, ${Platform.constants.systemName} ${Platform.Version}`;
    case 'android':
      return `${Platform.constants.Model}, Android ${Platform.constants.Release}`;
    default:
      return Platform.OS;
  }
}
