import pLimit from 'p-limit';
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {Reminder, ReminderService, ScheduledReminder} from '../system';

const CHANNEL_ID = 'deadlines';

// iOS holds at most 64 pending notifications. A later replacement schedules the remainder.
const MAX_SCHEDULED_REMINDER_COUNT = 50;

async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Deadlines and new cases',
    importance: AndroidImportance.HIGH,
  });
}

/** On Android, the library parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildNotification({id, caseId, title, body}: Reminder): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {caseId},
    android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification'},
    ios: {sound: 'default'},
  };
}

async function replaceTriggers(reminders: readonly ScheduledReminder[]): Promise<void> {
  await createChannel();
  await notifee.cancelTriggerNotifications();
  // The library throws for a timestamp that is not in the future.
  const upcomingReminders = reminders
    .filter(reminder => reminder.triggerAtMs > Date.now())
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
  await Promise.all(
    upcomingReminders.map(reminder =>
      notifee.createTriggerNotification(buildNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.triggerAtMs,
        // Fires in Doze mode, and needs no exact alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      }),
    ),
  );
}

function createPressSubscriber(): ReminderService['subscribeToPresses'] {
  const listeners = new Set<(caseId: string) => void>();
  // A press that launches the app arrives before anything has subscribed.
  let pendingCaseId: string | null = null;

  async function handleEvent({type, detail}: Event): Promise<void> {
    const caseId = detail.notification?.data?.caseId;
    if (type === EventType.PRESS && typeof caseId === 'string') {
      pendingCaseId = listeners.size === 0 ? caseId : null;
      listeners.forEach(listener => listener(caseId));
    }
  }
  // A press goes to the background handler unless the app is already active.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (pendingCaseId !== null) {
      listener(pendingCaseId);
      pendingCaseId = null;
    }
    return () => {
      listeners.delete(listener);
    };
  };
}

export function createReminderService(): ReminderService {
  // Overlapping replacements would leave reminders from both lists.
  const runSerially = pLimit(1);
  return {
    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async showReminder(reminder) {
      await createChannel();
      await notifee.displayNotification(buildNotification(reminder));
    },
    replaceScheduledReminders: reminders => runSerially(() => replaceTriggers(reminders)),
    subscribeToPresses: createPressSubscriber(),
  };
}
