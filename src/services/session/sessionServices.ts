import type {AppServices, DatabaseFiles} from '../platform';

/** The part of `AppServices` that storage, sync and sign-in use. */
export type SessionServices = DatabaseFiles &
  Pick<
    AppServices,
    | 'config'
    | 'clock'
    | 'fetch'
    | 'getRandomBytes'
    | 'keyStore'
    | 'openPreferences'
    | 'connectivity'
    | 'photoFiles'
    | 'diagnostics'
  >;
