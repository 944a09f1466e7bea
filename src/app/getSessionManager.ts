import type {AppServices} from '../services/platform';
import {createSessionManager, type SessionManager} from '../services/session';

const sessionManagers = new WeakMap<AppServices, SessionManager>();

/** The app and the background task share one manager, so a database is never open twice. */
export function getSessionManager(services: AppServices): SessionManager {
  const sessionManager = sessionManagers.get(services) ?? createSessionManager(services);
  sessionManagers.set(services, sessionManager);
  return sessionManager;
}
