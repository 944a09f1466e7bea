import {useStore} from 'react-redux';
import type {RootState} from '../../../app/store/store';
import {useShowToast} from '../../../shared/components/ui';
import {findLimitProblem, type LimitedField} from '../draft/limits';
import {requireOpenDraft} from './useDraft';

/** Returns a function that says whether items can be added, and shows the limit if they cannot. */
export function useLimitCheck() {
  const store = useStore<RootState>();
  const showToast = useShowToast();

  return function checkLimit(field: LimitedField, addedCount?: number): boolean {
    const {record} = requireOpenDraft(store.getState().draft);
    const message = findLimitProblem(record, field, addedCount);
    if (message !== null) {
      showToast({message});
    }
    return message === null;
  };
}
