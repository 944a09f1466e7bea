import {
  describeSurvey,
  findUnansweredContextFields,
  joinWithAnd,
  SURVEY_STEP_LABELS,
  type DescribedField,
  type SurveyRecord,
  type SurveySectionId,
} from '@dewmark/domain';
import {Stack} from '../../../../shared/components/layout';
import {Button, Caption, Card, DetailRow} from '../../../../shared/components/ui';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';

function listAnswers(record: SurveyRecord): DescribedField[] {
  const sections = describeSurvey(record);
  const getItems = (sectionId: SurveySectionId) =>
    sections.find(({id}) => id === sectionId)?.items ?? [];
  return [
    ...getItems('context').flatMap(item => item.fields),
    ...getItems('propertyChecks').flatMap(({title, status}) =>
      title && status ? {label: title, value: status.label} : [],
    ),
  ];
}

export function PropertySummaryCard() {
  const {openStep} = useDraftEditor();
  const record = useDraft(draft => draft.record);
  const unansweredLabels = findUnansweredContextFields(record);
  return (
    <Card
      title={SURVEY_STEP_LABELS.property}
      accessory={
        <Button
          label="Edit"
          accessibilityLabel="Edit property"
          icon="create-outline"
          variant="link"
          onPress={() => openStep('property')}
        />
      }>
      <Stack gap="xs">
        {listAnswers(record).map(({label, value}) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </Stack>
      {unansweredLabels.length > 0 && (
        <Caption>Optional and not answered: {joinWithAnd(unansweredLabels).toLowerCase()}.</Caption>
      )}
    </Card>
  );
}
