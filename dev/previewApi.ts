import {runBackgroundTask} from './services/backgroundTasks';
import {pressReminder} from './services/reminders';
import {deviceActivity} from './state/deviceActivity';
import {deviceSettings} from './state/deviceSettings';

/** The `dewmarkPreview` global, through which browser tests control the simulated device. */
export const previewApi = {
  updateSettings: deviceSettings.updateState,
  getActivity: deviceActivity.getState,
  pressReminder,
  runBackgroundTask,
};

export type PreviewApi = typeof previewApi;
