import {Linking} from 'react-native';
import Config from 'react-native-config';
import {version as appVersion} from '../../../../app.json';
import {parseBuildSettings} from '../../../config/buildSettings';
import type {AppServices} from '../appServices';
import {backgroundTasks} from './backgroundTasks';
import {createConnectivity} from './connectivity';
import {databaseFiles} from './database';
import {DatePicker} from './datePicker';
import {getDeviceName} from './deviceName';
import {createDiagnostics} from './diagnostics';
import {keyStore} from './keyStore';
import {location} from './location';
import {createNativeTileMap} from './map';
import {camera} from './photos/camera';
import {photoFiles} from './photos/photoFiles';
import {photoLibrary} from './photos/photoLibrary';
import {openPreferences} from './preferences';
import {getRandomBytes} from './random';
import {createReminderService} from './reminders';
import {sharing} from './sharing';
import {sso} from './sso';

/** Call once, before the root component is registered: it installs process-wide handlers. */
export function createNativeServices(): AppServices {
  const {apiBaseUrl, bugsnagApiKey, hasGoogleMapsKey} = parseBuildSettings(Config);
  return {
    // First, so that a failure in any later adapter is reported.
    diagnostics: createDiagnostics({apiKey: bugsnagApiKey, appVersion}),
    config: {apiBaseUrl, appVersion, deviceName: getDeviceName()},
    clock: {getTimeMs: () => Date.now()},
    fetch: request => fetch(request),
    getRandomBytes,
    ...databaseFiles,
    keyStore,
    openPreferences,
    connectivity: createConnectivity(apiBaseUrl),
    location,
    camera,
    photoLibrary,
    photoFiles,
    sso,
    reminders: createReminderService(),
    sharing,
    links: {
      openUrl: url => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    backgroundTasks,
    DatePicker,
    TileMap: createNativeTileMap({hasGoogleMapsKey}),
  };
}
