import {useEffect, useState} from 'react';
import type {SaveState} from '../draft/draftSlice';
import {useDraftState} from './useDraft';

const SAVED_STATUS_DELAY_MS = 500;

/** Reports `saved` only after a pause, so that the header does not flicker between keystrokes. */
export function useSaveStatus(): SaveState['status'] {
  const status = useDraftState(({saveState}) => saveState.status);
  const [isSettled, setIsSettled] = useState(true);

  useEffect(() => {
    if (status !== 'saved') {
      setIsSettled(false);
      return;
    }
    const timer = setTimeout(() => setIsSettled(true), SAVED_STATUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return status === 'saved' && !isSettled ? 'saving' : status;
}
