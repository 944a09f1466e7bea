import {RANGES, splitAddress} from '@dewmark/domain';
import type {StackScreenProps} from '../../../app/navigation/types';
import {FormHeader, FormLayout, FormTextField} from '../../../shared/components/form';
import {Screen} from '../../../shared/components/layout';
import {Card, IconCircle, ListRow} from '../../../shared/components/ui';
import {SurveyLoader, type SurveyProps} from '../components/SurveyLoader';
import {ReviewBanner} from '../components/SurveyReview';
import {REASON_RULES, useCorrectionForm} from '../hooks/useCorrectionForm';

const TITLE = 'Correction';
const MAX_FORM_WIDTH = 720;

function CorrectionForm({survey, caseDetail}: SurveyProps) {
  const {control, reasonLength, isSubmitted, errorMessage, submitForm} = useCorrectionForm(
    survey.id,
  );
  const {min, max} = RANGES.correctionReasonLength;
  return (
    <FormLayout
      title={TITLE}
      subtitle={`${splitAddress(caseDetail.address).firstLine} · Version ${survey.version}`}
      maxWidth={MAX_FORM_WIDTH}
      submitLabel="Start correction"
      hasChanges={reasonLength > 0}
      isSubmitted={isSubmitted}
      hasInvalidField={false}
      errorMessage={errorMessage}
      onSubmit={submitForm}>
      <ReviewBanner survey={survey} caseDetail={caseDetail} />
      <Card title="Why does this survey need correcting?">
        <FormTextField
          control={control}
          name="reason"
          rules={REASON_RULES}
          label="Reason"
          placeholder="For example, Bedroom 2 re-measured with the wardrobe moved"
          hint={`${min} to ${max} characters (${reasonLength} so far). It shows in the report and the audit.`}
          multiline
        />
      </Card>
      <Card title="What happens next">
        <ListRow
          title={`Version ${survey.version} stays sealed`}
          subtitle="It is never changed or removed, and anyone on the case can still read it."
          leading={<IconCircle icon="lock-closed" tone="brand" />}
        />
        <ListRow
          title="A copy opens as a draft"
          subtitle="Its photos keep their time, position and hash."
          leading={<IconCircle icon="copy-outline" tone="brand" />}
        />
        <ListRow
          title={`Finalising seals version ${survey.version + 1}`}
          subtitle="The audit lists every value that you changed."
          leading={<IconCircle icon="git-branch-outline" tone="brand" />}
        />
      </Card>
    </FormLayout>
  );
}

export function CorrectionScreen({route}: StackScreenProps<'Correction'>) {
  return (
    <Screen>
      <SurveyLoader surveyId={route.params.surveyId} fallbackHeader={<FormHeader title={TITLE} />}>
        {props => <CorrectionForm {...props} />}
      </SurveyLoader>
    </Screen>
  );
}
