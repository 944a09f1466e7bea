import {act, screen, waitFor} from '@testing-library/react-native';
import type {NewCaseEvent} from '../../../src/services/session';
import {TEST_NOW} from '../../support/builders';
import {createTestDevice} from '../../support/testDevice';
import {createAppWithCase} from '../../support/ui/caseScreens';
import {createSignedInApp} from '../../support/ui/renderApp';

async function createAppWithReminders(events: NewCaseEvent[] = []) {
  const app = await createAppWithCase({fields: {reportedAt: TEST_NOW}, events});
  await app.session.sync.syncNow();
  const {getScheduledReminders} = app.services.reminders;
  await waitFor(() => expect(getScheduledReminders()).not.toEqual([]));
  return {...app, getScheduledReminders};
}

test('schedules reminders for 09:00 on the due date and on the working day before it', async () => {
  const {getScheduledReminders} = await createAppWithReminders();

  expect(getScheduledReminders()).toMatchObject([
    {title: 'Investigation due Mon 25 Jan', triggerAtMs: Date.parse('2027-01-22T09:00:00Z')},
    {title: 'Investigation due today', triggerAtMs: Date.parse('2027-01-25T09:00:00Z')},
  ]);
});

test('schedules emergency reminders 12 and 2 hours before the deadline', async () => {
  const {getScheduledReminders} = await createAppWithReminders([
    {type: 'emergencyRaised', wasFoundLater: false, occurredAt: TEST_NOW},
  ]);

  expect(getScheduledReminders()).toMatchObject([
    {title: 'Emergency action due in 12 hours', triggerAtMs: Date.parse('2027-01-11T22:00:00Z')},
    {title: 'Emergency action due in 2 hours', triggerAtMs: Date.parse('2027-01-12T08:00:00Z')},
  ]);
});

test('puts no address in a reminder', async () => {
  const {getScheduledReminders} = await createAppWithReminders();

  expect(JSON.stringify(getScheduledReminders())).not.toContain('Mill Lane');
});

test('cancels the reminders on sign-out', async () => {
  const {sessionManager, getScheduledReminders} = await createAppWithReminders();

  await sessionManager.signOut({discardQueue: false});

  expect(getScheduledReminders()).toEqual([]);
});

test('announces an assignment that a background sync receives', async () => {
  const {server, organisation, sessionManager, services} = await createSignedInApp();
  const leadDevice = createTestDevice(server);
  await leadDevice.signIn(organisation.lead);
  const caseId = await leadDevice.createCase({assigneeId: organisation.surveyor.id});
  await leadDevice.sync();
  await leadDevice.dispose();

  await sessionManager.runBackgroundSync();

  expect(services.reminders.showReminder).toHaveBeenCalledWith(
    expect.objectContaining({caseId, title: '1 new case assigned to you'}),
  );
});

test('opens Case detail when a reminder is pressed', async () => {
  const {services, caseId, renderApp} = await createAppWithReminders();
  await renderApp();

  act(() => services.reminders.pressReminder(caseId));

  expect(await screen.findByRole('button', {name: 'View audit'})).toBeOnTheScreen();
});
