import type {ReminderService} from '../../src/services/platform';
import {deviceActivity} from '../state/deviceActivity';

const pressListeners = new Set<(caseId: string) => void>();

export function pressReminder(caseId: string): void {
  pressListeners.forEach(listener => listener(caseId));
}

/** Reminders are listed in the preview's controls. A scheduled one does not fire by itself. */
export const reminders: ReminderService = {
  requestPermission: async () => true,
  async showReminder(reminder) {
    const otherReminders = deviceActivity
      .getState()
      .shownReminders.filter(({id}) => id !== reminder.id);
    deviceActivity.updateState({shownReminders: [...otherReminders, reminder]});
  },
  async replaceScheduledReminders(scheduledReminders) {
    deviceActivity.updateState({scheduledReminders});
  },
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
