import {useSyncExternalStore} from 'react';
import {Keyboard, Platform} from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/**
 * Android shrinks the window for the keyboard, so a bottom bar must hide to leave room for the
 * focused field. On iOS the keyboard covers the bar.
 */
export function useIsResizedByKeyboard(): boolean {
  return useSyncExternalStore(
    subscribeToKeyboard,
    () => Platform.OS === 'android' && (Keyboard.metrics()?.height ?? 0) > 0,
  );
}
