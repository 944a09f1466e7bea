import {createMMKV} from 'react-native-mmkv';
import type {Preferences} from '../storage';

export function openPreferences(encryptionKey: string): Preferences {
  // The default, AES-128, refuses a key longer than 16 bytes.
  const storage = createMMKV({id: 'preferences', encryptionKey, encryptionType: 'AES-256'});
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey: key => storage.remove(key),
  };
}
