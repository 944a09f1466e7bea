import {useEffect, useSyncExternalStore} from 'react';
import {LaunchScreen, SignInScreen, StorageRecoveryScreen} from '../features/auth';
import {useServices, useSessionManager} from '../shared/hooks';
import {RootNavigator} from './navigation/RootNavigator';
import {SessionProvider} from './providers/SessionProvider';

/** Restores the cached session, and shows the part of the app that its state calls for. */
export function SessionRouter() {
  const {backgroundTasks, diagnostics} = useServices();
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);

  useEffect(() => {
    void sessionManager.restoreSession();
    backgroundTasks.scheduleTask(sessionManager.runBackgroundSync).catch(diagnostics.reportError);
  }, [sessionManager, backgroundTasks, diagnostics]);

  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'signedOut':
      return (
        <SignInScreen reason={state.reason} orgCode={state.orgCode} username={state.username} />
      );
    case 'recovery':
      return <StorageRecoveryScreen reason={state.reason} canErase={state.canErase} />;
    case 'signedIn':
      return (
        <SessionProvider session={state.session}>
          <RootNavigator />
        </SessionProvider>
      );
  }
}
