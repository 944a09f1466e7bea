import {connectReminders} from '../features/reminders';
import type {AppServices} from '../services/platform';
import {createSessionManager, type SessionManager} from '../services/session';

const sessionManagers = new WeakMap<AppServices, SessionManager>();

/** The app and the background task share one manager, so a database is never open twice. */
export function getSessionManager(services: AppServices): SessionManager {
  let sessionManager = sessionManagers.get(services);
  if (!sessionManager) {
    sessionManager = createSessionManager(services);
    connectReminders(sessionManager, services);
    sessionManagers.set(services, sessionManager);
  }
  return sessionManager;
}
