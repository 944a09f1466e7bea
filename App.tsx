import {getSessionManager} from './src/app/getSessionManager';
import {RootProviders} from './src/app/providers/RootProviders';
import {SessionRouter} from './src/app/SessionRouter';
import type {AppServices} from './src/services/platform';

export function App({services}: {services: AppServices}) {
  return (
    <RootProviders services={services} sessionManager={getSessionManager(services)}>
      <SessionRouter />
    </RootProviders>
  );
}

/** Syncs once with no user interface, for a process that Android starts in the background. */
export function runBackgroundSync(services: AppServices): Promise<void> {
  return getSessionManager(services).runBackgroundSync();
}
