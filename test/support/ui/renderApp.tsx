import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {App} from '../../../App';
import {getSessionManager} from '../../../src/app/getSessionManager';
import type {Session, SessionManager} from '../../../src/services/session';
import {createInMemoryServer} from '../inMemoryServer';
import {createTestOrganisation} from '../organisation';
import {createFakeAppServices} from './fakeAppServices';

export const WINDOW_SIZES = {phone: {width: 390, height: 844}, tablet: {width: 1180, height: 820}};

const sessionManagers: SessionManager[] = [];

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
    async renderApp(windowSize: keyof typeof WINDOW_SIZES = 'phone') {
      Dimensions.set({window: {...WINDOW_SIZES[windowSize], scale: 2, fontScale: 1}});
      render(<App services={services} />);
      await act(sessionManager.restoreSession);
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

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(button));
}

export async function openTab(name: 'Cases' | 'Map' | 'Sync' | 'Settings'): Promise<void> {
  const tab = await screen.findByRole('tab', {name});
  await act(async () => fireEvent.press(tab));
}
