import {configureStore} from '@reduxjs/toolkit';
import {accountSlice} from '../../features/auth';
import {draftSlice} from '../../features/survey';
import {syncSlice} from '../../features/sync';
import type {Session} from '../../services/session';

function getAccount({user, organisation}: Session) {
  return {user, organisation};
}

/** The store mirrors what screens show of `session`. Thunks receive it as their extra argument. */
export function createAppStore(session: Session) {
  return configureStore({
    reducer: {account: accountSlice.reducer, draft: draftSlice.reducer, sync: syncSlice.reducer},
    preloadedState: {account: getAccount(session), sync: session.sync.getSummary()},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: session},
        // These development checks would walk the whole draft on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];

/** Keeps the account and the sync summary current. Returns the function that stops doing so. */
export function connectStore(store: AppStore, session: Session): () => void {
  const updateAccount = () => store.dispatch(accountSlice.actions.setAccount(getAccount(session)));
  const updateSummary = () =>
    store.dispatch(syncSlice.actions.setSummary(session.sync.getSummary()));

  updateAccount();
  updateSummary();
  const unsubscribeFromSync = session.sync.subscribe(updateSummary);
  const unsubscribeFromChanges = session.subscribe(change => {
    if (change.isOrganisationChanged) {
      updateAccount();
    }
  });
  return () => {
    unsubscribeFromSync();
    unsubscribeFromChanges();
  };
}
