import notifee, {EventType} from 'react-native-notify-kit';
import {createReminderService} from '../../../src/services/platform/native/reminders';

const mockTriggerIds = new Set<string>();

jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('react-native-notify-kit', () => ({
  AlarmType: {},
  AndroidImportance: {},
  EventType: {DISMISSED: 0, PRESS: 1},
  TriggerType: {},
  cancelTriggerNotifications: async () => mockTriggerIds.clear(),
  createTriggerNotification: async ({id}: {id: string}) => mockTriggerIds.add(id),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const NOW_MS = Date.parse('2027-01-11T09:00:00Z');
jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);

function buildReminder(delayMs: number) {
  return {
    id: `in-${delayMs}`,
    caseId: 'case-1',
    title: 'Due',
    body: '',
    triggerAtMs: NOW_MS + delayMs,
  };
}

function sendEvent(type: EventType) {
  const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
  return handleEvent?.({type, detail: {notification: {data: {caseId: 'case-1'}}}});
}

describe('replaceScheduledReminders', () => {
  test('skips reminders that are not in the future', async () => {
    await createReminderService().replaceScheduledReminders([-1, 0, 1].map(buildReminder));

    expect([...mockTriggerIds]).toEqual(['in-1']);
  });

  test('keeps only the 50 earliest reminders', async () => {
    const reminders = Array.from({length: 51}, (_, index) => buildReminder(51 - index));

    await createReminderService().replaceScheduledReminders(reminders);

    expect(mockTriggerIds.size).toBe(50);
    expect(mockTriggerIds).not.toContain('in-51');
  });

  test('keeps only the later list when two calls overlap', async () => {
    const service = createReminderService();

    await Promise.all([
      service.replaceScheduledReminders([buildReminder(1)]),
      service.replaceScheduledReminders([buildReminder(2)]),
    ]);

    expect([...mockTriggerIds]).toEqual(['in-2']);
  });
});

describe('subscribeToPresses', () => {
  test('reports a press and no other event', async () => {
    const listener = jest.fn();
    createReminderService().subscribeToPresses(listener);

    await sendEvent(EventType.DISMISSED);
    await sendEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([['case-1']]);
  });

  test('reports the press that launched the app to the first subscriber only', async () => {
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    const service = createReminderService();
    await sendEvent(EventType.PRESS);

    service.subscribeToPresses(firstListener);
    service.subscribeToPresses(secondListener);

    expect(firstListener.mock.calls).toEqual([['case-1']]);
    expect(secondListener).not.toHaveBeenCalled();
  });
});

test('showReminder escapes HTML on Android', async () => {
  await createReminderService().showReminder({...buildReminder(0), body: '<b>Rose & Crown'});

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({body: '&lt;b>Rose &amp; Crown'}),
  );
});
