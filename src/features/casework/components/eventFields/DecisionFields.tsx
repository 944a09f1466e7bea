import {
  canUseClosureType,
  canVoidEvent,
  CLOSURE_TYPE_LABELS,
  describeCaseEvent,
  formatShortDateTime,
  getActiveEvents,
  getMilestoneCaption,
  isMilestoneOpen,
  joinLabelParts,
  listClosureWarnings,
  MILESTONE_BASIS_LABELS,
  MILESTONE_LABELS,
} from '@dewmark/domain';
import {buildOptions, ChoiceField, SelectField} from '../../../../shared/components/form';
import {Banner} from '../../../../shared/components/ui';
import {useAccount} from '../../../auth';
import {ReasonField} from './NoteFields';
import type {EventFieldsProps} from './types';

export function WaiverFields(props: EventFieldsProps<'milestoneWaived'>) {
  const {draft, input, errors, onChange} = props;
  const options = input.caseRecord.milestones.filter(isMilestoneOpen).map(milestone => ({
    value: milestone.id,
    label: MILESTONE_LABELS[milestone.kind],
    description: joinLabelParts(
      getMilestoneCaption(milestone),
      MILESTONE_BASIS_LABELS[milestone.basis],
    ),
  }));
  return (
    <>
      <SelectField
        label="Milestone"
        options={options}
        value={draft.milestoneId}
        error={errors.milestoneId}
        onChange={milestoneId => onChange({...draft, milestoneId})}
      />
      <ReasonField {...props} />
    </>
  );
}

export function VoidFields(props: EventFieldsProps<'eventVoided'>) {
  const {draft, input, errors, onChange} = props;
  const {role} = useAccount().user;
  const options = getActiveEvents(input.events)
    .filter(event => canVoidEvent(role, event))
    .reverse()
    .map(event => {
      const {title, detail} = describeCaseEvent(event, input.events);
      const description = joinLabelParts(formatShortDateTime(event.occurredAt), detail);
      return {value: event.id, label: title, description};
    });
  return (
    <>
      <SelectField
        label="Entry"
        options={options}
        value={draft.eventId}
        error={errors.eventId}
        onChange={eventId => onChange({...draft, eventId})}
      />
      <ReasonField {...props} />
    </>
  );
}

export function ClosureFields(props: EventFieldsProps<'caseClosed'>) {
  const {draft, input, errors, onChange} = props;
  const {role} = useAccount().user;
  const warnings = draft.closureType === 'completed' ? listClosureWarnings(input) : [];
  return (
    <>
      <ChoiceField
        label="Close as"
        options={buildOptions(CLOSURE_TYPE_LABELS).filter(({value}) =>
          canUseClosureType(role, value),
        )}
        value={draft.closureType}
        error={errors.closureType}
        onChange={closureType => onChange({...draft, closureType})}
      />
      {warnings.map(warning => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <ReasonField {...props} />
    </>
  );
}
