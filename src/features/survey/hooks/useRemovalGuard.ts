import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useReturnToScreen} from '../../../shared/hooks';
import type {DraftContent} from '../draft/draftSlice';
import {useBackAction} from './useBackAction';
import {useDraftEditor, useDraftState} from './useDraft';
import {useStoredSelection} from './useSelection';

/** Returns what Android's Back does within the wizard, or undefined when it should close it. */
function useSystemBackHandler(): (() => void) | undefined {
  const {openStep} = useDraftEditor();
  const backAction = useBackAction();
  const step = useDraftState(({position}) => position.step);
  const roomSelection = useStoredSelection(step === 'rooms' ? step : null);
  return roomSelection?.childId
    ? () => openStep('rooms', {itemId: roomSelection.itemId})
    : backAction?.goBack;
}

/** Holds any navigation that removes the wizard until its edits are stored. */
export function useRemovalGuard(status: DraftContent['status']) {
  const navigation = useNavigation();
  const returnToScreen = useReturnToScreen();
  const {saveDraft} = useDraftEditor();
  const handleSystemBack = useSystemBackHandler();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A double tap on Close would otherwise pop the screen underneath as well.
  const isSavingRef = useRef(false);

  async function dispatchAfterSave(action: NavigationAction) {
    isSavingRef.current = true;
    const canLeave = status === 'locked' || status === 'removed' || (await saveDraft());
    isSavingRef.current = false;
    if (canLeave) {
      navigation.dispatch(action);
    } else {
      returnToScreen();
      setBlockedAction(action);
    }
  }

  usePreventRemove(true, ({data: {action}}) => {
    if (action.type === 'GO_BACK' && status === 'open' && handleSystemBack) {
      handleSystemBack();
    } else if (!isSavingRef.current) {
      void dispatchAfterSave(action);
    }
  });

  return (
    blockedAction && {
      onConfirm: () => navigation.dispatch(blockedAction),
      onCancel: () => setBlockedAction(null),
    }
  );
}
