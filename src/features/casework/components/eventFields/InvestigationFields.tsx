import {
  findSurveyRecord,
  OUTCOME_LABELS,
  suggestWorkItems,
  WORK_BY_HAZARD,
  type InvestigationDraft,
  type WorkSuggestion,
} from '@dewmark/domain';
import {
  buildOptions,
  ChoiceField,
  SwitchField,
  TextField,
} from '../../../../shared/components/form';
import {AppText, Banner, Divider} from '../../../../shared/components/ui';
import type {CaseInput} from '../../caseInput';
import {HazardField} from '../fields/HazardField';
import {WorkItemsField} from '../fields/WorkItemsField';
import type {EventFieldsProps} from './types';

/** A survey that lists work has already had its suggestions accepted or declined. */
function listWorkSuggestions(draft: InvestigationDraft, input: CaseInput): WorkSuggestion[] {
  const survey = findSurveyRecord(input, draft.surveyId);
  if (draft.outcome === 'noHazard' || (survey && survey.conclusion.workItems.length > 0)) {
    return [];
  }
  return survey
    ? suggestWorkItems(survey)
    : draft.hazardTypes.flatMap(type => WORK_BY_HAZARD[type] ?? []);
}

export function InvestigationFields(props: EventFieldsProps<'investigationCompleted'>) {
  const {draft, input, errors, occurredAtField, onChange} = props;
  const hasUndatedWork = draft.workItems.some(
    item => item.targetStartDate === null || item.targetFinishDate === null,
  );
  return (
    <>
      {draft.surveyId !== null && (
        <Banner
          tone="brand"
          icon="clipboard"
          message="Filled in from the survey. Check it before saving."
        />
      )}
      {occurredAtField}
      <ChoiceField
        label="Outcome"
        hint="Your judgement of the risk to this household."
        options={buildOptions(OUTCOME_LABELS)}
        value={draft.outcome}
        error={errors.outcome}
        onChange={outcome => onChange({...draft, outcome})}
      />
      {draft.outcome !== 'noHazard' && (
        <HazardField
          label="Hazards found"
          values={draft.hazardTypes}
          error={errors.hazardTypes}
          onChange={hazardTypes => onChange({...draft, hazardTypes})}
        />
      )}
      <TextField
        multiline
        label="Findings"
        hint="The tenant reads this in the written summary."
        value={draft.findings}
        error={errors.findings}
        onChangeText={findings => onChange({...draft, findings})}
      />
      <SwitchField
        label="Further investigation needed"
        hint="The cause or the extent is not known yet."
        value={draft.needsFurtherInvestigation}
        onChange={needsFurtherInvestigation => onChange({...draft, needsFurtherInvestigation})}
      />
      <Divider />
      <AppText role="heading" variant="heading">
        Work
      </AppText>
      {hasUndatedWork && (
        <Banner
          tone="warning"
          icon="calendar"
          message="The written summary must give a target start and finish for each item."
        />
      )}
      <WorkItemsField
        workItems={draft.workItems}
        suggestions={listWorkSuggestions(draft, input)}
        errors={errors}
        onChange={workItems => onChange({...draft, workItems})}
      />
    </>
  );
}
