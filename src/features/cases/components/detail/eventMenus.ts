import {CASE_EVENT_ACTION_LABELS, type CaseEventType} from '@dewmark/domain';
import type {SheetAction} from '../../../../shared/components/layout';
import type {IconName} from '../../../../shared/components/ui';
import type {CaseActions} from '../../hooks/useCaseActions';

type EventMenu = readonly {type: CaseEventType; icon: IconName; description: string}[];

export const MILESTONE_MENU: EventMenu = [
  {
    type: 'emergencyActionCompleted',
    icon: 'flash-outline',
    description: 'The immediate danger has been removed',
  },
  {
    type: 'investigationCompleted',
    icon: 'search-outline',
    description: 'The outcome, findings and work needed',
  },
  {type: 'summarySent', icon: 'mail-outline', description: 'Preview, share and record the letter'},
  {type: 'safetyWorkCompleted', icon: 'construct-outline', description: 'The home is now safe'},
  {
    type: 'preventativeWorkArranged',
    icon: 'calendar-outline',
    description: 'It is booked, but has not begun',
  },
  {type: 'preventativeWorkStarted', icon: 'hammer-outline', description: 'It has begun on site'},
  {
    type: 'preventativeWorkCompleted',
    icon: 'shield-checkmark-outline',
    description: 'All of it is finished',
  },
];

export const MORE_MENU: EventMenu = [
  {
    type: 'inspectionRequested',
    icon: 'eye-outline',
    description: 'The tenant has asked for a visit in person',
  },
  {
    type: 'materialChangeReported',
    icon: 'trending-up-outline',
    description: 'The hazard or its effect on health has changed',
  },
  {
    type: 'accommodationOffered',
    icon: 'bed-outline',
    description: 'Somewhere else to stay, and the reply',
  },
  {
    type: 'milestoneWaived',
    icon: 'remove-circle-outline',
    description: 'Mark a deadline as not required',
  },
  {
    type: 'eventVoided',
    icon: 'arrow-undo-outline',
    description: 'Cancel something recorded by mistake',
  },
  {type: 'caseClosed', icon: 'archive-outline', description: 'Take it off the active list'},
];

/** Returns the entries of `menu` that apply to the case and to the user's role. */
export function buildEventActions(menu: EventMenu, actions: CaseActions): SheetAction[] {
  return menu
    .filter(({type}) => actions.recordableEventTypes.includes(type))
    .map(({type, icon, description}) => ({
      label: CASE_EVENT_ACTION_LABELS[type],
      description,
      icon,
      onPress: () => actions.openEventForm(type),
    }));
}
