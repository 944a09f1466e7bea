import type {KeyStore, Preferences} from '../../src/services/platform';

// Both are unencrypted: the preview holds development data only.
const SECRET_PREFIX = 'dewmark.secret.';
const PREFERENCE_PREFIX = 'dewmark.preference.';

export const keyStore: KeyStore = {
  getSecret: async name => localStorage.getItem(SECRET_PREFIX + name),
  setSecret: async (name, value) => localStorage.setItem(SECRET_PREFIX + name, value),
  deleteSecret: async name => localStorage.removeItem(SECRET_PREFIX + name),
};

export function openPreferences(): Preferences {
  return {
    getString: key => localStorage.getItem(PREFERENCE_PREFIX + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(PREFERENCE_PREFIX + key, value),
    removeKey: key => localStorage.removeItem(PREFERENCE_PREFIX + key),
  };
}
