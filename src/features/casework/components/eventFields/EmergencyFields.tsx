import {
  findCompanionInvestigation,
  formatCount,
  formatDateTime,
  wasMadeSafe,
} from '@dewmark/domain';
import {ChoiceField} from '../../../../shared/components/form';
import {Banner} from '../../../../shared/components/ui';
import {useSyncSummary} from '../../../sync';
import {UnsentEmergencyBanner} from '../UnsentEmergencyBanner';
import {EventNoteField} from './NoteFields';
import type {EventFieldsProps} from './types';

const FOUND_LATER_OPTION = {value: true, label: 'Found later'};
const START_OPTIONS = [{value: false, label: 'When it was reported'}, FOUND_LATER_OPTION];

export function EmergencyRaisedFields(props: EventFieldsProps<'emergencyRaised'>) {
  const {draft, input, occurredAtField, onChange} = props;
  const isOnline = useSyncSummary(summary => summary.isOnline);
  const period = formatCount(input.clockDefaults.emergencyHours, 'hour');
  const start = draft.wasFoundLater
    ? 'the time below'
    : `the report (${formatDateTime(input.caseRecord.reportedAt)})`;
  return (
    <>
      <ChoiceField
        label="When was the emergency known?"
        hint={`The home must be made safe within ${period} of ${start}.`}
        options={wasMadeSafe(input) ? [FOUND_LATER_OPTION] : START_OPTIONS}
        value={draft.wasFoundLater}
        onChange={wasFoundLater => onChange({...draft, wasFoundLater})}
      />
      {occurredAtField}
      {!isOnline && <UnsentEmergencyBanner />}
    </>
  );
}

export function EmergencyActionFields(props: EventFieldsProps<'emergencyActionCompleted'>) {
  const companion = findCompanionInvestigation(props.input, props.draft.note);
  return (
    <>
      {props.occurredAtField}
      <EventNoteField {...props} label="What was found and done (optional)" />
      {companion && (
        <Banner
          tone="info"
          title="This also records the investigation"
          message={
            companion.needsFurtherInvestigation
              ? 'A written summary becomes due, and can quote your note. No survey has reached an outcome, so it will say that a further investigation is needed.'
              : 'It takes its findings and work items from the survey.'
          }
        />
      )}
    </>
  );
}
