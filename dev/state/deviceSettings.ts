import type {Position} from '@dewmark/domain';
import type {PermissionStatus} from '../../src/services/platform';
import {createStore} from './createStore';
import {DEFAULT_POSITION} from './defaultPosition';

export type FixQuality = 'good' | 'none' | 'stale' | 'inaccurate' | 'mocked';

/** The state of the simulated device, which the preview's controls and the browser tests set. */
export interface DeviceSettings {
  isOffline: boolean;
  fixQuality: FixQuality;
  position: Position;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  freeSpaceMb: number;
  clockOffsetMs: number;
}

const STORAGE_KEY = 'dewmark.deviceSettings';

const DEFAULT_SETTINGS: DeviceSettings = {
  isOffline: false,
  fixQuality: 'good',
  position: DEFAULT_POSITION,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  freeSpaceMb: 24_000,
  clockOffsetMs: 0,
};

const savedSettings: Partial<DeviceSettings> = JSON.parse(
  localStorage.getItem(STORAGE_KEY) ?? '{}',
);

export const deviceSettings = createStore({...DEFAULT_SETTINGS, ...savedSettings});

deviceSettings.subscribe(() => {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(deviceSettings.getState()));
});
