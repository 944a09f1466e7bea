import type {AppServices} from '../../src/services/platform';
import {createTileGridMap} from '../../src/shared/components/map';
import {backgroundTasks} from './backgroundTasks';
import {CameraView} from './camera/CameraView';
import {clock} from './clock';
import {connectivity, fetchIfOnline} from './connectivity';
import {createDatabaseFiles} from './database/createDatabaseFiles';
import {DatePicker} from './DatePicker';
import {diagnostics} from './diagnostics';
import {keyStore, openPreferences} from './keyValueStorage';
import {links} from './links';
import {watchPosition} from './location';
import {createPermission} from './permissions';
import {photoFiles, photoLibrary} from './photos';
import {reminders} from './reminders';
import {sharing} from './sharing';
import {sso} from './sso';

/** Defined by webpack.config.js. */
declare const APP_VERSION: string;

export function createPreviewServices(): AppServices {
  return {
    ...createDatabaseFiles(),
    config: {
      apiBaseUrl: `${window.location.origin}/api`,
      appVersion: APP_VERSION,
      deviceName: 'Browser preview',
    },
    clock,
    fetch: fetchIfOnline,
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    keyStore,
    openPreferences,
    connectivity,
    location: {...createPermission('locationPermission'), watchPosition},
    camera: {...createPermission('cameraPermission'), CameraView},
    photoLibrary,
    photoFiles,
    diagnostics,
    sso,
    reminders,
    sharing,
    links,
    backgroundTasks,
    DatePicker,
    TileMap: createTileGridMap(({z, x, y}) => `/tiles/${z}/${x}/${y}.png`),
  };
}
