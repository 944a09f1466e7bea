import type {Reminder, ScheduledReminder} from '../../src/services/platform';
import {createStore} from './createStore';

/** What the app has passed to the simulated operating system since the page loaded. */
export interface DeviceActivity {
  shownReminders: readonly Reminder[];
  scheduledReminders: readonly ScheduledReminder[];
  sharedTexts: readonly {title: string; text: string}[];
  openedUrls: readonly string[];
}

export const deviceActivity = createStore<DeviceActivity>({
  shownReminders: [],
  scheduledReminders: [],
  sharedTexts: [],
  openedUrls: [],
});
