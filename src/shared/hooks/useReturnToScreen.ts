import {StackActions, useNavigation, useRoute} from '@react-navigation/native';

/** Returns a function that pops the screens above the caller's, so that it can show a dialog. */
export function useReturnToScreen(): () => void {
  const navigation = useNavigation();
  const {key} = useRoute();

  return function returnToScreen() {
    const routes = navigation.getState()?.routes ?? [];
    const popCount = [...routes].reverse().findIndex(route => route.key === key);
    if (popCount > 0) {
      navigation.dispatch(StackActions.pop(popCount));
    }
  };
}
