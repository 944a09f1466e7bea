import {useSyncSummary} from '../syncSlice';
import {describeSyncStatus} from '../syncStatus';

const MAX_DISPLAYED_COUNT = 9;

/** Returns the badge of the Sync tab: the number of cases with unsent work, or "!" for a problem. */
export function useSyncTabBadge() {
  return useSyncSummary(summary => {
    const {label, tone} = describeSyncStatus(summary);
    const caseCount = summary.queuedCases.length;
    if (tone === 'danger') {
      return {text: '!', tone, description: label};
    }
    const text = caseCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(caseCount);
    return caseCount > 0 ? {text, tone, description: label} : null;
  });
}
