import {
  CASE_EVENT_ACTION_LABELS,
  type CaseEventType,
  listRecordableEventTypes,
} from '@dewmark/domain';
import {IoAdd, IoCreateOutline, IoEllipsisHorizontal} from 'react-icons/io5';
import {EVENT_ICONS} from '@/features/caseEvents';
import {useSession} from '@/session';
import {Button, LinkButton, Menu, type MenuItem} from '@/ui';
import type {CaseContext} from './useCaseContext';

/** Each of these is offered beside the milestone, work item, survey or entry that it is about. */
const TARGETED_TYPES: CaseEventType[] = [
  'milestoneWaived',
  'workItemUpdated',
  'surveyApproved',
  'surveyReturned',
  'eventVoided',
];
const STATUS_TYPES: CaseEventType[] = [
  'emergencyRaised',
  'emergencyCleared',
  'caseClosed',
  'caseReopened',
];

export function CaseActions({input, openEventForm}: CaseContext) {
  const {role} = useSession().user;
  const types = listRecordableEventTypes(input, role).filter(
    type => !TARGETED_TYPES.includes(type),
  );

  function createMenuItem(type: CaseEventType): MenuItem {
    return {
      label: CASE_EVENT_ACTION_LABELS[type],
      icon: EVENT_ICONS[type],
      isDestructive: type === 'emergencyRaised',
      onSelect: () => openEventForm({type}),
    };
  }

  return (
    <>
      <Menu
        trigger={<Button icon={IoAdd}>Record</Button>}
        items={types.filter(type => !STATUS_TYPES.includes(type)).map(createMenuItem)}
      />
      <LinkButton icon={IoCreateOutline} to="edit">
        Edit
      </LinkButton>
      <Menu
        trigger={<Button icon={IoEllipsisHorizontal}>More</Button>}
        items={types.filter(type => STATUS_TYPES.includes(type)).map(createMenuItem)}
      />
    </>
  );
}
