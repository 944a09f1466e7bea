import {formatDateTime} from '@dewmark/domain';
import {useSyncExternalStore, type ReactElement} from 'react';
import type {Reminder, ScheduledReminder} from '../../src/services/platform';
import {pressReminder} from '../services/reminders';
import {deviceActivity} from '../state/deviceActivity';

function ActivityList({title, children}: {title: string; children: ReactElement[]}) {
  return (
    <section>
      <h2>{title}</h2>
      {children.length > 0 ? <ul>{children}</ul> : <p>None</p>}
    </section>
  );
}

function renderReminder(reminder: Reminder | ScheduledReminder) {
  return (
    <li key={reminder.id}>
      <button onClick={() => pressReminder(reminder.caseId)}>{reminder.title}</button>{' '}
      {reminder.body}
      {'triggerAtMs' in reminder &&
        ` (${formatDateTime(new Date(reminder.triggerAtMs).toISOString())})`}
    </li>
  );
}

export function ActivityPanel() {
  const activity = useSyncExternalStore(deviceActivity.subscribe, deviceActivity.getState);

  return (
    <div className="controls-grid">
      <ActivityList title="Notifications">
        {activity.shownReminders.map(renderReminder)}
      </ActivityList>
      <ActivityList title="Scheduled reminders">
        {activity.scheduledReminders.map(renderReminder)}
      </ActivityList>
      <ActivityList title="Shared text">
        {activity.sharedTexts.map(({title, text}, index) => (
          <li key={index}>
            <strong>{title}</strong> {text}
          </li>
        ))}
      </ActivityList>
    </div>
  );
}
