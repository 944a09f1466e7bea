import {ConfirmDialog} from '../../../../shared/components/ui';
import type {DraftContent} from '../../draft/draftSlice';
import {useRemovalGuard} from '../../hooks/useRemovalGuard';

/** Asks before the wizard is removed with edits that could not be stored. */
export function UnsavedEditsGuard({status}: {status: DraftContent['status']}) {
  const dialogCallbacks = useRemovalGuard(status);
  return (
    dialogCallbacks && (
      <ConfirmDialog
        title="Leave without saving?"
        message="Your latest changes could not be saved. To keep them, stay here, free some space on this device and try again."
        confirmLabel="Lose changes"
        cancelLabel="Stay"
        isDestructive
        {...dialogCallbacks}
      />
    )
  );
}
