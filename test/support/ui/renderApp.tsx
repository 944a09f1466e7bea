import {act, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import initSqlJs from 'sql.js';
import {App} from '../../../App';
import {getSessionManager} from '../../../src/app/getSessionManager';
import {RootProviders} from '../../../src/app/providers/RootProviders';
import {SessionProvider} from '../../../src/app/providers/SessionProvider';
import type {Session, SessionManager} from '../../../src/services/session';
import {createInMemoryServer} from '../inMemoryServer';
import {createTestOrganisation} from '../organisation';
import {createFakeAppServices} from './fakeAppServices';
import {runAndFlush, setWindowSize} from './interactions';

const sessionManagers: SessionManager[] = [];

// Compiling WebAssembly takes real time, which a wait on fake timers does not allow for.
beforeAll(() => initSqlJs());

afterEach(async () => {
  await act(() => Promise.all(sessionManagers.splice(0).map(manager => manager.close())));
});

export function getSession(sessionManager: SessionManager): Session {
  const state = sessionManager.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`Expected status signedIn, received ${state.status}`);
  }
  return state.session;
}

/** Returns a signed-out app on fake services, with an in-memory server and one organisation. */
export async function createTestApp() {
  const server = createInMemoryServer();
  const organisation = await createTestOrganisation(server.baseUrl, server);
  const services = createFakeAppServices(server);
  const sessionManager = getSessionManager(services);
  sessionManagers.push(sessionManager);

  return {
    server,
    organisation,
    services,
    sessionManager,
    setOffline(isOffline: boolean) {
      server.switches.isOffline = isOffline;
      act(() => services.connectivity.setOnline(!isOffline));
    },
    async renderApp() {
      setWindowSize('phone');
      render(<App services={services} />);
      await runAndFlush(sessionManager.restoreSession);
    },
    /** Renders `element` in place of the app's navigator. */
    renderInSession(element: ReactElement) {
      render(
        <RootProviders services={services} sessionManager={sessionManager}>
          <SessionProvider session={getSession(sessionManager)}>{element}</SessionProvider>
        </RootProviders>,
      );
    },
  };
}

/** Arrange data through `session`, then call `renderApp`. */
export async function createSignedInApp(role: 'surveyor' | 'lead' | 'admin' = 'surveyor') {
  const app = await createTestApp();
  const {orgCode, username, password} = app.organisation[role];
  await app.sessionManager.signIn({orgCode, username, password});
  const session = getSession(app.sessionManager);
  await session.sync.syncNow();
  return {...app, session};
}
