export interface AppConfig {
  /** The server's address, with no trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
  /** Shown to administrators in the list of signed-in devices, for example "iPad, iPadOS 26". */
  deviceName: string;
}

export interface Clock {
  /** The device's wall clock, which the user can set. */
  getTimeMs(): number;
}

/** A hint only: a request can succeed while this reports offline, and the reverse. */
export interface Connectivity {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Reports carry the user id and never survey content. */
export interface Diagnostics {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
  /** Starts a performance span and returns the function that ends it. */
  startSpan(name: string): () => void;
}

export interface SsoAuthorization {
  code: string;
  codeVerifier: string;
  nonce: string;
  redirectUri: string;
}

export interface SsoProvider {
  issuer: string;
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

export interface SsoService {
  /** Runs the authorisation code flow with PKCE. Resolves to null when the user cancels. */
  requestAuthorization(provider: SsoProvider): Promise<SsoAuthorization | null>;
}

export interface Reminder {
  id: string;
  caseId: string;
  title: string;
  body: string;
}

export interface ScheduledReminder extends Reminder {
  triggerAtMs: number;
}

/** Local notifications. No push service is involved. */
export interface ReminderService {
  requestPermission(): Promise<boolean>;
  showReminder(reminder: Reminder): Promise<void>;
  replaceScheduledReminders(reminders: readonly ScheduledReminder[]): Promise<void>;
  /** Calls `listener` when the user opens a reminder. Returns the unsubscribe function. */
  subscribeToPresses(listener: (caseId: string) => void): () => void;
}

export interface Sharing {
  shareText(options: {title: string; text: string}): Promise<void>;
  shareFile(options: {fileName: string; contentType: string; bytes: Uint8Array}): Promise<void>;
}

export interface ExternalLinks {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface BackgroundTasks {
  /** Asks the system to run `task` periodically while the app is not in the foreground. */
  scheduleTask(task: () => Promise<void>): Promise<void>;
}
