import {
  CASE_EVENT_ACTION_LABELS,
  findNextAction,
  getMilestoneCaption,
  getMilestoneDetailBadge,
  joinLabelParts,
  MILESTONE_LABELS,
  type NextAction,
} from '@dewmark/domain';
import {EVENT_ICONS} from '@/features/caseEvents';
import type {CaseInput} from '@/features/cases';
import {Banner, Button, Card} from '@/ui';
import {ListRow} from './ListRow';
import {useCaseContext} from './useCaseContext';

function describeAction({type, milestone}: NextAction, {now, bankHolidays}: CaseInput) {
  if (!milestone) {
    return {
      title: type === 'caseClosed' ? 'Ready to close' : 'Finish the remaining work',
      caption: 'No deadline is running',
    };
  }
  const {text, tone} = getMilestoneDetailBadge(milestone, now, bankHolidays);
  return {
    title:
      type === 'startSurvey' ? 'Waiting for a survey in the app' : MILESTONE_LABELS[milestone.kind],
    caption: joinLabelParts(getMilestoneCaption(milestone), text),
    tone,
  };
}

export function NextActionCard() {
  const {input, openEventForm} = useCaseContext();
  const action = findNextAction(input);
  if (!action) {
    return (
      <Banner tone="info" icon={EVENT_ICONS.caseClosed} title="This case is closed">
        If the problem comes back, record a material change to start a new investigation.
      </Banner>
    );
  }

  // Surveys are made in the app, but an investigation can be recorded without one.
  const type = action.type === 'startSurvey' ? 'investigationCompleted' : action.type;
  return (
    <Card title="Next action">
      <ListRow icon={EVENT_ICONS[type]} {...describeAction(action, input)}>
        <Button
          variant={action.type === 'startSurvey' ? 'secondary' : 'primary'}
          onClick={() => openEventForm({type})}>
          {CASE_EVENT_ACTION_LABELS[type]}
        </Button>
      </ListRow>
    </Card>
  );
}
