import type {AppServices} from '../../services/platform';
import type {Session, SessionChange, SessionManager} from '../../services/session';
import {buildAssignmentReminder, buildDeadlineReminders} from './buildReminders';

type ReminderServices = Pick<AppServices, 'reminders' | 'clock' | 'diagnostics'>;

/** Every keystroke in a survey is a local change, so those are rescheduled together. */
const LOCAL_CHANGE_DELAY_MS = 3000;

function watchSession(
  session: Session,
  {reminders, clock, diagnostics}: ReminderServices,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scheduledJson = '';

  async function scheduleReminders() {
    const cases = await session.cases.listOpenCases({assigneeId: session.user.id});
    const upcomingReminders = cases.flatMap(({nextMilestone}) =>
      nextMilestone
        ? buildDeadlineReminders(
            nextMilestone,
            clock.getTimeMs(),
            session.organisation.bankHolidays,
          )
        : [],
    );
    const upcomingJson = JSON.stringify(upcomingReminders);
    if (upcomingJson !== scheduledJson) {
      await reminders.replaceScheduledReminders(upcomingReminders);
      scheduledJson = upcomingJson;
    }
  }

  function startScheduling() {
    scheduleReminders().catch(diagnostics.reportError);
  }

  function handleChange({origin, assignedCaseIds}: SessionChange) {
    const [firstCaseId] = assignedCaseIds;
    if (firstCaseId) {
      reminders
        .showReminder(buildAssignmentReminder(firstCaseId, assignedCaseIds.length))
        .catch(diagnostics.reportError);
    }
    clearTimeout(timer);
    if (origin === 'local') {
      timer = setTimeout(startScheduling, LOCAL_CHANGE_DELAY_MS);
    } else {
      startScheduling();
    }
  }

  startScheduling();
  const unsubscribe = session.subscribe(change => {
    if (change.caseIds.length > 0) {
      handleChange(change);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Keeps the device's reminders in step with the signed-in user's cases. It is not a hook, because
 * a background sync has no component tree.
 */
export function connectReminders(sessionManager: SessionManager, services: ReminderServices): void {
  let stopWatching: (() => void) | null = null;
  sessionManager.subscribe(state => {
    stopWatching?.();
    stopWatching = state.status === 'signedIn' ? watchSession(state.session, services) : null;
    if (state.status === 'signedOut' && state.reason !== 'expired') {
      services.reminders.replaceScheduledReminders([]).catch(services.diagnostics.reportError);
    }
  });
}
