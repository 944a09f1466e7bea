import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import type {AppServices} from '../../services/platform';
import type {SessionManager} from '../../services/session';
import {ToastProvider} from '../../shared/components/ui';
import {ServicesContext, SessionManagerContext} from '../../shared/hooks';
import {ErrorBoundary} from './ErrorBoundary';

interface RootProvidersProps {
  services: AppServices;
  sessionManager: SessionManager;
  children: ReactNode;
}

export function RootProviders({services, sessionManager, children}: RootProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary onError={services.diagnostics.reportError}>
          <ServicesContext value={services}>
            <SessionManagerContext value={sessionManager}>
              <ToastProvider>{children}</ToastProvider>
            </SessionManagerContext>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
