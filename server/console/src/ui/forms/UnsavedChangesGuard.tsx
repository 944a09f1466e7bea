import {useBeforeUnload, useBlocker} from 'react-router';
import {DiscardChangesDialog} from '../overlays/ConfirmDialog';

/** Asks before the user leaves a page with unsaved changes. Render at most one at a time. */
export function UnsavedChangesGuard({isDirty}: {isDirty: boolean}) {
  const blocker = useBlocker(isDirty);

  useBeforeUnload(event => {
    if (isDirty) {
      event.preventDefault();
    }
  });

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <DiscardChangesDialog onDiscard={() => blocker.proceed()} onCancel={() => blocker.reset()} />
  );
}
