import type {ComponentType} from 'react';
import type {DatePickerProps} from './datePicker';
import type {LocationService} from './location';
import type {TileMapProps} from './map';
import type {CameraService, PhotoFiles, PhotoLibrary} from './photos';
import type {DatabaseFiles, KeyStore, Preferences} from './storage';
import type {
  AppConfig,
  BackgroundTasks,
  Clock,
  Connectivity,
  Diagnostics,
  ExternalLinks,
  ReminderService,
  Sharing,
  SsoService,
} from './system';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface AppServices extends DatabaseFiles {
  config: AppConfig;
  clock: Clock;
  fetch(request: Request): Promise<Response>;
  /** Returns cryptographically secure random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
  keyStore: KeyStore;
  /** `encryptionKey` has 32 ASCII characters. */
  openPreferences(encryptionKey: string): Preferences;
  connectivity: Connectivity;
  location: LocationService;
  camera: CameraService;
  photoLibrary: PhotoLibrary;
  photoFiles: PhotoFiles;
  diagnostics: Diagnostics;
  sso: SsoService;
  reminders: ReminderService;
  sharing: Sharing;
  links: ExternalLinks;
  backgroundTasks: BackgroundTasks;
  DatePicker: ComponentType<DatePickerProps>;
  TileMap: ComponentType<TileMapProps>;
}
