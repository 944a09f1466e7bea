import {MILESTONE_STATE_LABELS} from '@dewmark/domain';
import type {IconName} from '../../shared/components/ui';
import type {PinState} from './casePins';

/** The tiles are light in both colour schemes, so these colours do not change with the scheme. */
export const PIN_APPEARANCES: Record<PinState, {color: string; icon: IconName; label: string}> = {
  overdue: {color: '#b42318', icon: 'alert', label: MILESTONE_STATE_LABELS.overdue},
  dueSoon: {color: '#b96000', icon: 'time', label: MILESTONE_STATE_LABELS.dueSoon},
  pending: {color: '#067647', icon: 'checkmark', label: MILESTONE_STATE_LABELS.pending},
  notRequired: {color: '#4b5563', icon: 'remove', label: 'No clock'},
};
