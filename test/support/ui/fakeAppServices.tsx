import type {GpsFix} from '@dewmark/domain';
import {useEffect, useImperativeHandle} from 'react';
import {TextInput} from 'react-native';
import type {
  AppServices,
  CameraViewProps,
  DatePickerProps,
  PermissionStatus,
  ScheduledReminder,
  TemporaryPhoto,
} from '../../../src/services/platform';
import {createEmitter} from '../../../src/services/storage/emitter';
import {createTileGridMap} from '../../../src/shared/components/map';
import {createFakeServices, type TestServer} from '../fakeServices';

export const DEVICE_POSITION = {lat: 53.72, lng: -1.86};

function createFakePermission() {
  let status: PermissionStatus = 'granted';
  return {
    getPermission: async () => status,
    requestPermission: async () => status,
    setPermission(nextStatus: PermissionStatus) {
      status = nextStatus;
    },
  };
}

function createFakeLocationService(getTimeMs: () => number) {
  let overrides: Partial<GpsFix> | null = {};
  return {
    ...createFakePermission(),
    watchPosition(onFix: (fix: GpsFix) => void) {
      if (overrides) {
        onFix({
          ...DEVICE_POSITION,
          accuracyM: 8,
          timestampMs: getTimeMs(),
          isMocked: false,
          ...overrides,
        });
      }
      return () => {};
    },
    /** Sets the fix that later watchers receive. Null is no signal. */
    setFix(fix: Partial<GpsFix> | null) {
      overrides = fix;
    },
  };
}

function createFakeCameraService(createFile: () => TemporaryPhoto) {
  function CameraView({ref, onReady}: CameraViewProps) {
    useImperativeHandle(ref, () => ({capturePhoto: async () => createFile()}));
    useEffect(() => onReady({hasTorch: true}), [onReady]);
    return null;
  }
  return {...createFakePermission(), CameraView};
}

function createFakeReminderService() {
  const presses = createEmitter<string>();
  let scheduledReminders: readonly ScheduledReminder[] = [];
  return {
    requestPermission: async () => true,
    showReminder: jest.fn(async () => {}),
    async replaceScheduledReminders(reminders: readonly ScheduledReminder[]) {
      scheduledReminders = reminders;
    },
    subscribeToPresses: presses.subscribe,
    getScheduledReminders: () => scheduledReminders,
    pressReminder: presses.emit,
  };
}

/** `pickValue` confirms it. */
function FakeDatePicker({value, onConfirm}: DatePickerProps) {
  return <TextInput testID="datePicker" value={value} onChangeText={onConfirm} />;
}

export function createFakeAppServices(server: TestServer) {
  const sessionServices = createFakeServices(server);
  const createFile = () => sessionServices.photoFiles.createFile();
  return {
    ...sessionServices,
    location: createFakeLocationService(sessionServices.clock.getTimeMs),
    camera: createFakeCameraService(createFile),
    photoLibrary: {pickPhoto: async () => createFile()},
    sso: {requestAuthorization: async () => null},
    reminders: createFakeReminderService(),
    sharing: {shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {})},
    links: {openUrl: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {})},
    backgroundTasks: {scheduleTask: async () => {}},
    DatePicker: FakeDatePicker,
    TileMap: createTileGridMap(({z, x, y}) => `file:///tiles/${z}/${x}/${y}.png`),
  } satisfies AppServices;
}
