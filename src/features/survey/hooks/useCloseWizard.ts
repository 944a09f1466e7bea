import {StackActions, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useBackAction} from './useBackAction';
import {useDraftEditor, useDraftState} from './useDraft';
import {useStoredSelection} from './useSelection';

/** Closes the wizard once its edits are stored, and makes Android's Back move within it. */
export function useCloseWizard() {
  const navigation = useNavigation();
  const {saveDraft, openStep} = useDraftEditor();
  const backAction = useBackAction();
  const step = useDraftState(({position}) => position.step);
  const roomSelection = useStoredSelection(step === 'rooms' ? step : null);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeWizard() {
    // A double tap would otherwise pop the screen underneath as well.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop());
    }
  }

  async function requestClose() {
    if (await saveDraft()) {
      closeWizard();
    } else {
      setIsConfirming(true);
    }
  }

  usePreventRemove(true, ({data: {action}}) => {
    if (action.type !== 'GO_BACK') {
      navigation.dispatch(action);
    } else if (roomSelection?.childId) {
      openStep('rooms', {itemId: roomSelection.itemId});
    } else if (backAction) {
      backAction.goBack();
    } else {
      void requestClose();
    }
  });

  return {requestClose, isConfirming, closeWizard, cancelClose: () => setIsConfirming(false)};
}
