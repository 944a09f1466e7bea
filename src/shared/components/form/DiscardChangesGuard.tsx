import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useReturnToScreen} from '../../hooks/useReturnToScreen';
import {ConfirmDialog} from '../ui';

/**
 * Asks before Close, Android's Back or a screen above removes a form with unsaved changes. After a
 * save, leave with any action but `goBack`, such as `pop` or `replace`, which passes unquestioned.
 */
export function DiscardChangesGuard({hasChanges}: {hasChanges: boolean}) {
  const navigation = useNavigation();
  const returnToScreen = useReturnToScreen();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (action.type === 'GO_BACK' || !navigation.isFocused()) {
      returnToScreen();
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered on this screen has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
