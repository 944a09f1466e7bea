import {CAUSE_LABELS, OUTCOME_LABELS, type Conclusion} from '@dewmark/domain';
import {
  buildOptions,
  MultipleChoiceField,
  NoteField,
  OptionalChoiceField,
} from '../../../../../shared/components/form';
import {Card} from '../../../../../shared/components/ui';
import {updateSection} from '../../../draft/surveyEdits';
import {useDraft, useDraftEditor} from '../../../hooks/useDraft';

export function ConclusionForm() {
  const {editDraft} = useDraftEditor();
  const values = useDraft(({record}) => {
    const {outcome, reasons, causes} = record.conclusion;
    return {outcome, reasons, causes};
  });
  const updateConclusion = (fields: Partial<Conclusion>) =>
    editDraft(updateSection('conclusion', fields));

  return (
    <Card title="Conclusion" subtitle="Optional. It fills in the investigation record for you.">
      <OptionalChoiceField
        label="Outcome"
        hint="Your judgement of the risk to the people who live here. The bands do not decide it."
        labels={OUTCOME_LABELS}
        value={values.outcome}
        onChange={outcome => updateConclusion({outcome})}
      />
      <NoteField
        label="Reasons"
        value={values.reasons}
        onChangeText={reasons => updateConclusion({reasons})}
      />
      <MultipleChoiceField
        label="Causes"
        options={buildOptions(CAUSE_LABELS)}
        values={values.causes}
        onChange={causes => updateConclusion({causes})}
      />
    </Card>
  );
}
